import { formatISO } from 'date-fns/formatISO';
import { subWeeks } from 'date-fns/subWeeks';
import { createAccount } from '../../server/test/support/clients';
import { fetchEvent, getMemberId, startPlannedRound } from '../../server/test/support/events';
import { enterScores } from '../../server/test/support/rounds';
import { captureScreen, fillField, getVisibleText, openTab, tapButton } from '../support/actions';
import {
  createEventThroughScreens,
  openPlannedRound,
  pasteGuests,
  savePlansWith,
  selectRadio,
} from '../support/event-actions';
import { expect, test } from '../support/fixtures';
import { computeStandings, countStablefordPoints, getRank, listStrokes, PARS } from '../support/league-model';
import { createRandom } from '../support/random';
import { readStandings } from '../support/standings-actions';

const NAMES = 'Ann Bo Cy Dee Eli Fay Gus Hal Ivy Jo Kit Lou Max Nia Oli Pia Quin Rex Sam Tess Uma Vic Wes Zoe'.split(
  ' ',
);
const PLAYERS = NAMES.map((name, index) => ({ name, handicapIndex: (index * 14) % 38 }));
const RULES = { bestN: 12, bonuses: [10, 6, 3, 1] };
const WEEK_COUNT = 20;
const ABSENT_NAMES_BY_WEEK = { 2: ['Bo', 'Zoe'], 11: ['Bo'] };
const SUBSTITUTION = { week: 4, memberName: 'Dee', name: 'Robin', handicapIndex: 30 };
const SKIPPED_WEEK = 7;
const DELETED_WEEK = 15;

async function editWeek(page, week, applyEdit) {
  await openPlannedRound(page, `Week ${week}`);
  await applyEdit();
  await tapButton(page, 'Back');
}

/** Enters a card for everyone who should be playing, and returns their Stableford points by member name. */
async function playWeek(account, event, week) {
  const random = createRandom(`league:${week}`);
  const linesByBallId = {};
  const pointsByName = new Map();
  for (const player of PLAYERS.filter(({ name }) => !ABSENT_NAMES_BY_WEEK[week]?.includes(name))) {
    const isSubstituted = week === SUBSTITUTION.week && player.name === SUBSTITUTION.memberName;
    const { handicapIndex } = isSubstituted ? SUBSTITUTION : player;
    const grossScores = listStrokes(handicapIndex).map(
      (strokes, index) => PARS[index] + strokes + random.nextInteger(-1, 3),
    );
    linesByBallId[getMemberId(event, player.name)] = grossScores.join(' ');
    pointsByName.set(player.name, countStablefordPoints(grossScores, handicapIndex));
  }
  await enterScores(account, await startPlannedRound(account, event, event.rounds[week - 1]), linesByBallId);
  return pointsByName;
}

function hasTieForFirst(pointsByName) {
  const points = [...pointsByName.values()];
  return points.filter((value) => getRank(value, points) === 1).length > 1;
}

async function expectStandings(page, pointsByWeek) {
  await openTab(page, 'Standings');
  const expectedRows = computeStandings(NAMES, [...pointsByWeek.values()], RULES);
  await expect.poll(async () => (await readStandings(page, 'Points Race')).sort()).toEqual(expectedRows.sort());
  return expectedRows;
}

test('journey: league', async ({ openPhone, server }) => {
  const ann = await createAccount(server, 'Ann', { handicapIndex: PLAYERS[0].handicapIndex, isPro: true });
  const page = await openPhone(ann, '/events');
  const id = await createEventThroughScreens(page, {
    name: 'Tuesday Nine',
    type: 'Season',
    scoringMode: 'Points Race',
    fields: { 'Best rounds counted': String(RULES.bestN), 'Finishing bonuses': RULES.bonuses.join(', ') },
  });

  await test.step('add 23 people and 20 weeks of nine holes', async () => {
    await tapButton(page, 'Add people');
    await pasteGuests(page, PLAYERS.slice(1));
    await openTab(page, 'Schedule');
    await tapButton(page, 'Add a round');
    await tapButton(page, /^Gorse Point/);
    await page.getByLabel('Date').fill(formatISO(subWeeks(new Date(), WEEK_COUNT), { representation: 'date' }));
    await fillField(page, 'Number of weeks', String(WEEK_COUNT));
    await selectRadio(page, 'Front 9');
    await captureScreen(page, 'league-editor');
    await savePlansWith(page, 'Save 20 weeks');
    await savePlansWith(page, 'Generate matchups');
  });

  await test.step('record absences, a substitute and a skipped week', async () => {
    for (const [week, names] of Object.entries(ABSENT_NAMES_BY_WEEK)) {
      await editWeek(page, week, async () => {
        for (const name of names) {
          await tapButton(page, new RegExp(`^${name} `));
          await tapButton(page, 'Can’t play this round');
          await expect(page.getByRole('button', { name: `${name} Can’t play` })).toBeVisible();
        }
      });
    }
    await editWeek(page, SUBSTITUTION.week, async () => {
      await tapButton(page, new RegExp(`^${SUBSTITUTION.memberName} `));
      await tapButton(page, 'Name a substitute');
      await tapButton(page, 'Add a guest');
      await fillField(page, 'Name', SUBSTITUTION.name);
      await fillField(page, 'Handicap index', String(SUBSTITUTION.handicapIndex));
      await savePlansWith(page, 'Add guest');
      await expect(getVisibleText(page, /^For Dee/)).toBeVisible();
      await captureScreen(page, 'league-week');
    });
    await editWeek(page, SKIPPED_WEEK, async () => {
      await tapButton(page, `Week ${SKIPPED_WEEK} menu`);
      await savePlansWith(page, /^Skip Week/);
    });
  });

  const pointsByWeek = new Map();
  await test.step('the standings equal the independent model', async () => {
    const event = await fetchEvent(ann, { id });
    for (let week = 1; week <= WEEK_COUNT; week++)
      if (week !== SKIPPED_WEEK) pointsByWeek.set(week, await playWeek(ann, event, week));
    expect([...pointsByWeek.values()].some(hasTieForFirst)).toBe(true);
    const rows = await expectStandings(page, pointsByWeek);
    expect(new Set(rows.map((row) => parseInt(row))).size).toBeLessThan(NAMES.length);
  });

  await test.step('they still do after a round is deleted', async () => {
    await openTab(page, 'Schedule');
    await editWeek(page, DELETED_WEEK, async () => {
      await tapButton(page, `Week ${DELETED_WEEK} menu`);
      await tapButton(page, 'Delete the scores');
      await tapButton(page, 'Delete');
      await expect(page.getByRole('button', { name: `Start Week ${DELETED_WEEK}` })).toBeVisible();
    });
    pointsByWeek.delete(DELETED_WEEK);
    await expectStandings(page, pointsByWeek);
    await captureScreen(page, 'league-standings');
  });

  await test.step('Bo played 16 weeks, of which four are dropped', async () => {
    await page.getByRole('listitem', { name: /^\d+\. Bo,/ }).click();
    await expect(page.getByRole('dialog').getByText('Dropped', { exact: true })).toHaveCount(4);
  });
});
