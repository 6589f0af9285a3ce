import { createAccount } from '../../server/test/support/clients';
import { createRound } from '../../server/test/support/rounds';
import { captureScreen, fillField, tapButton } from '../support/actions';
import { expect, test } from '../support/fixtures';
import {
  enterHole,
  expectPoints,
  getMatchStatus,
  pickFormat,
  saveMatch,
  selectChoice,
  selectMenuItem,
  startRound,
} from '../support/round-actions';

const FOURSOME_HOLE = { Alex: 5, Sam: 3, Priya: 4, Dan: 6 };
const TEAM_HOLE = { 'Alex & Sam': 4, 'Priya & Dan': 5 };

/** Opens step 4 for four players whose handicap indexes are 0 unless `alexIndex` is set. */
async function openMatchStep({ openPhone, server }, alexIndex = 0) {
  const owner = await createAccount(server, 'Alex', { handicapIndex: alexIndex });
  const { id } = await createRound([owner, 'Sam', 'Priya', 'Dan'], { createMatches: () => [], isStarted: false });
  const page = await openPhone(owner, `/round/${id}`);
  await tapButton(page, 'Next: matches');
  return page;
}

for (const [formatName, scores, expectedStatus, expectedPoints] of [
  ['Singles', FOURSOME_HOLE, 'Sam 1 UP thru 1', { Sam: '+1', Alex: '−1' }],
  ['Best-ball', FOURSOME_HOLE, 'Alex & Sam 1 UP thru 1', { Alex: '+1', Dan: '−1' }],
  ['Nassau', FOURSOME_HOLE, 'Alex & Sam 1 UP thru 1', { Alex: '+2', Dan: '−2' }],
  ['Vegas', FOURSOME_HOLE, 'Alex & Sam lead by 11 thru 1', { Alex: '+11', Dan: '−11' }],
  ['Skins', FOURSOME_HOLE, 'Sam leads with 1 skin', { Sam: '+3', Alex: '−1' }],
  ['Stableford', FOURSOME_HOLE, 'Sam leads with 3 points', { Sam: '+3', Alex: '−1' }],
  ['Stroke play', FOURSOME_HOLE, 'Sam leads at −1', { Sam: '+3', Alex: '−1' }],
  ['Alternate shot', TEAM_HOLE, 'Alex & Sam 1 UP thru 1', { Alex: '+1', Dan: '−1' }],
  ['Scramble', TEAM_HOLE, 'Alex & Sam 1 UP thru 1', { Alex: '+1', Dan: '−1' }],
  ['Shamble', FOURSOME_HOLE, 'Alex & Sam 1 UP thru 1', { Alex: '+1', Dan: '−1' }],
]) {
  test(`${formatName} is set up, scored and settled`, async ({ openPhone, server }) => {
    const page = await openMatchStep({ openPhone, server });
    await pickFormat(page, formatName);
    await saveMatch(page);
    await startRound(page);
    await enterHole(page, 1, scores);
    await expect(getMatchStatus(page)).toHaveText(expectedStatus);
    await captureScreen(page, `format-${formatName}`);

    await selectMenuItem(page, 'End early');
    await tapButton(page, 'End round');
    await expectPoints(page, expectedPoints);
  });
}

test('Wolf is set up, waits for each pick, and is settled', async ({ openPhone, server }) => {
  const page = await openMatchStep({ openPhone, server });
  await pickFormat(page, 'Wolf');
  await tapButton(page, 'Sam: tee off earlier');
  await captureScreen(page, 'match-sheet-wolf');
  await saveMatch(page);
  await startRound(page);
  await enterHole(page, 1, FOURSOME_HOLE);
  await expect(page.getByTestId('match-banner')).toContainText('Waiting for Sam’s pick on 1');
  await captureScreen(page, 'format-Wolf');
  await selectChoice(page, 'Sam’s pick on hole 1', 'Alone');
  await expect(getMatchStatus(page)).toHaveText('Sam leads with 2 points');

  await selectChoice(page, 'Alex’s pick on hole 2', 'Sam');
  await enterHole(page, 2, FOURSOME_HOLE);
  await selectMenuItem(page, 'End early');
  await tapButton(page, 'End round');
  await expectPoints(page, { Sam: '+8', Alex: '0', Dan: '−4' });
});

test('a scramble played as a Nassau pays its stake on each bet', async ({ openPhone, server }) => {
  const page = await openMatchStep({ openPhone, server });
  await pickFormat(page, 'Scramble');
  await tapButton(page, /^House rules/);
  await selectChoice(page, 'Play it as', 'A Nassau');
  await fillField(page, 'Stake in points', '2,5');
  await captureScreen(page, 'house-rules');
  await saveMatch(page);
  await startRound(page);
  await enterHole(page, 1, TEAM_HOLE);
  await tapButton(page, 'Scorecard');
  await expectPoints(page, { Alex: '+5', Dan: '−5' });
});

test('Vegas with three players is refused before it can be saved', async ({ openPhone, server }) => {
  const page = await openMatchStep({ openPhone, server });
  await pickFormat(page, 'Vegas');
  await page.getByRole('checkbox', { name: 'Dan: Blue' }).click();
  await expect(page.getByRole('alert')).toHaveText('Vegas needs four players, two on each side.');
  await expect(page.getByRole('button', { name: 'Save match' })).toBeDisabled();
});

test('the strokes preview follows the allowance and opens into the arithmetic', async ({ openPhone, server }) => {
  const page = await openMatchStep({ openPhone, server }, 15);
  await tapButton(page, 'Add a match');
  await captureScreen(page, 'match-sheet');
  await tapButton(page, /^Alex.*gets 14 strokes/);
  await expect(page.getByText('90% of 15 = 13.5, so 14')).toBeVisible();

  await tapButton(page, /^House rules/);
  await fillField(page, 'Allowance %', '75');
  await page.getByText('75% of 15 = 11.25, so 11').scrollIntoViewIfNeeded();
  await captureScreen(page, 'stroke-arithmetic');
  await tapButton(page, /Change game/);
  await captureScreen(page, 'format-list');
});

test('check 5: a tied 3rd and an outright win on the 4th credit 2 skins', async ({ openPhone, server }) => {
  const page = await openMatchStep({ openPhone, server });
  await pickFormat(page, 'Skins');
  await saveMatch(page);
  await startRound(page);
  await enterHole(page, 1, { Alex: 5, Sam: 4, Priya: 5, Dan: 5 });
  await enterHole(page, 2, { Alex: 5, Sam: 5, Priya: 4, Dan: 5 });
  await enterHole(page, 3, { Alex: 4, Sam: 4, Priya: 5, Dan: 5 });
  await expect(page.getByTestId('match-banner')).toContainText('Hole 4: 2 skins');
  await enterHole(page, 4, { Alex: 3, Sam: 4, Priya: 4, Dan: 4 });
  await expect(getMatchStatus(page)).toHaveText('Alex leads with 2 skins');
});
