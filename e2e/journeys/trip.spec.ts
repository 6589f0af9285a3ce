import { getMatchPlayerIds, scoreRound } from '@golf/core';
import { createAccount } from '../../server/test/support/clients';
import { fetchEvent, startPlannedRound } from '../../server/test/support/events';
import { makeFriends } from '../../server/test/support/friends';
import { enterScores, fetchSnapshot } from '../../server/test/support/rounds';
import { captureScreen, fillField, openTab, readSheetLink, tapButton } from '../support/actions';
import {
  createEventThroughScreens,
  openPlannedRound,
  pasteGuests,
  savePlansWith,
  selectRadio,
} from '../support/event-actions';
import { addExpense, readPayments } from '../support/expense-actions';
import { expect, test } from '../support/fixtures';
import { getSyncBadge } from '../support/round-actions';
import { getCupScore } from '../support/standings-actions';

const GAMES = ['Best-ball', 'Alternate shot', 'Scramble', 'Shamble', 'Singles'];
const GUESTS = Object.entries({
  'Dan Okafor': 3.2,
  'Eve Lindqvist': 6.8,
  'Finn McAllister': 9.5,
  'Gita Rao': 11,
  'Hugo Brandt': 14.3,
  'Isla Fraser': 16.1,
  'Jonah Weiss': 18.7,
  'Kit Lowe': 21.4,
  'Lena Moreau': 25,
}).map(([name, handicapIndex]) => ({ name, handicapIndex }));

/** The losing side picks up on ten holes, which decides the match whatever the strokes. */
function winMatch(account, snapshot, matchIndex, winnerIds) {
  const { balls } = scoreRound(snapshot.round).matches[matchIndex];
  const createLine = (ball) =>
    Array(10)
      .fill(winnerIds.includes(ball.playerIds[0]) ? '4' : 'X')
      .join(' ');
  return enterScores(account, snapshot, Object.fromEntries(balls.map((ball) => [ball.id, createLine(ball)])));
}

async function renameTeam(page, oldName, newName, color) {
  await tapButton(page, `Edit ${oldName}`);
  await fillField(page, 'Team name', newName);
  await selectRadio(page, color);
  await captureScreen(page, 'event-team');
  await tapButton(page, 'Save team');
  await expect(page.getByRole('dialog')).toBeHidden();
}

test('journey: trip', async ({ openPhone, server }) => {
  const alex = await createAccount(server, 'Alex Carter', { handicapIndex: 8.4, isPro: true });
  const bea = await createAccount(server, 'Bea Novak', { handicapIndex: 12.9 });
  const cal = await createAccount(server, 'Cal Murphy', { handicapIndex: 19.6 });
  await makeFriends(alex, bea);
  const page = await openPhone(alex, '/events');
  const id = await createEventThroughScreens(page, {
    name: 'Fife Cup',
    type: 'Trip',
    scoringMode: 'Team match points',
  });

  await test.step('add a friend, an invitee and nine guests', async () => {
    await tapButton(page, 'Add people');
    await tapButton(page, /^Share the invitation link/);
    const calPage = await openPhone(cal, await readSheetLink(page));
    await tapButton(calPage, 'Join the event');
    await expect(calPage.getByRole('heading', { name: 'Fife Cup' })).toBeVisible();
    await calPage.close();
    await captureScreen(page, 'event-add-people');
    await tapButton(page, /^Bea Novak/);
    await pasteGuests(page, GUESTS);
    await expect(page.getByRole('heading', { name: '12 members' })).toBeVisible();
  });

  await test.step('make two teams', async () => {
    await tapButton(page, 'Make two even teams');
    await expect(page.getByText(/^6 players/)).toHaveCount(2);
    await renameTeam(page, 'Reds', 'Thistles', 'purple');
    await renameTeam(page, 'Blues', 'Gorse', 'green');
    await captureScreen(page, 'event-people');
  });

  await test.step('plan five rounds and generate the matchups', async () => {
    await openTab(page, 'Schedule');
    for (const [index, game] of GAMES.entries()) {
      await tapButton(page, 'Add a round');
      if (index === 0) {
        await tapButton(page, /^Gorse Point/);
        await tapButton(page, 'Add tee times');
        await page.getByLabel('First tee time').fill('09:20');
        await captureScreen(page, 'event-round-editor');
      }
      await selectRadio(page, game);
      await savePlansWith(page, 'Save round');
    }
    await savePlansWith(page, 'Generate matchups');
    await expect(page.getByRole('group', { name: 'Repeated partners: 0' })).toBeVisible();
    await captureScreen(page, 'event-schedule');
    await openPlannedRound(page, 'Round 1');
    await expect(page.getByRole('button', { name: /^Group 3 0?9:40/ })).toBeVisible();
    await captureScreen(page, 'event-tee-sheet');
    await tapButton(page, 'Back');
  });

  await tapButton(page, 'Event menu');
  await tapButton(page, /^Event code/);
  const tvPage = await openPhone(null, await readSheetLink(page), { viewport: { width: 1920, height: 1080 } });
  const event = await fetchEvent(alex, { id });
  const [thistleIds, gorseIds] = event.teams.map((team) =>
    event.members.filter((member) => member.teamId === team.id).map((member) => member.id),
  );

  await test.step('a signed-out TV changes by itself when a match ends', async () => {
    await tapButton(page, 'Start Round 1');
    await expect(getSyncBadge(page)).toHaveText('Synced');
    await expect(getCupScore(tvPage, 'Thistles', '0')).toBeVisible();
    await winMatch(bea, await fetchSnapshot(bea, event.rounds[0].roundId), 0, thistleIds);
    await expect(getCupScore(tvPage, 'Thistles', '1')).toBeVisible();
  });

  await test.step('Gorse win only the second match of each round', async () => {
    for (const plan of event.rounds) {
      const snapshot = await startPlannedRound(cal, event, plan);
      expect(snapshot.round.matches.flatMap(getMatchPlayerIds).sort()).toEqual([...thistleIds, ...gorseIds].sort());
      for (const index of snapshot.round.matches.keys())
        await winMatch(cal, snapshot, index, index === 1 ? gorseIds : thistleIds);
    }
    await expect(getCupScore(tvPage, 'Thistles', '13')).toBeVisible();
    await page.goto(`/event/${id}`);
    await expect(getCupScore(page, 'Gorse', '5')).toBeVisible();
    await expect(page.getByTestId('event-story')).toContainText('Thistles');
    await expect(page.getByRole('button', { name: /^Score Round/ })).toBeHidden();
    await captureScreen(page, 'event-standings');
  });

  await test.step('expenses in GBP and USD settle separately', async () => {
    await openTab(page, 'Expenses');
    const splitAmong = ['Alex Carter', 'Bea Novak', 'Kit Lowe'];
    await addExpense(page, { amount: '1,234.50', currency: 'GBP', note: 'Cottage', splitAmong });
    await addExpense(page, {
      amount: '12,50',
      currency: 'USD',
      note: 'Tees',
      payer: 'Bea Novak',
      splitAmong: ['Cal Murphy'],
    });
    await tapButton(page, 'Settle up');
    expect((await readPayments(page)).sort()).toEqual([
      'Bea Novak pays Alex Carter £411.50',
      'Cal Murphy pays Bea Novak US$12.50',
      'Kit Lowe pays Alex Carter £411.50',
    ]);
  });
});
