import { randomUUID } from 'node:crypto';
import { createDefaultMatch, createRange } from '@golf/core';
import { createAccount } from '../../server/test/support/clients';
import {
  createRound,
  enterScores,
  fetchSnapshot,
  finishRound,
  playSinglesHoles,
} from '../../server/test/support/rounds';
import { captureScreen, enableAirplaneMode, fillField, tapButton } from '../support/actions';
import { expect, test } from '../support/fixtures';
import {
  addGuest,
  enterHole,
  enterScore,
  expectPoints,
  getMatchStatus,
  getSyncBadge,
  pickFormat,
  saveMatch,
  selectChoice,
  selectMenuItem,
  startSinglesMatch,
} from '../support/round-actions';

const SEVEN_GUESTS = ['Sam', 'Priya', 'Dan', 'Kit', 'Lee', 'Mo', 'Nia'];
/** 390 × 844 less a phone's status bar and home bar. */
const SAFE_AREA_VIEWPORT = { width: 390, height: 763 };

function createMatchFactory(...formats) {
  return (playerIds) => formats.map((format) => createDefaultMatch(randomUUID(), format, playerIds));
}

/** Opens a match of Alex against Sam after `holeWinners`. */
async function openMatch({ openPhone, server }, format, holeWinners) {
  const owner = await createAccount(server, 'Alex');
  const created = await createRound([owner, 'Sam'], { createMatches: createMatchFactory(format) });
  await playSinglesHoles(owner, created, holeWinners);
  return { page: await openPhone(owner, `/round/${created.id}`), created };
}

test('check 8: a free user who adds a 9th player sees the Paywall, and the player is not added', async ({
  openPhone,
  server,
}) => {
  const owner = await createAccount(server, 'Alex');
  const { id } = await createRound([owner, ...SEVEN_GUESTS], { isStarted: false });
  const page = await openPhone(owner, `/round/${id}`);
  await tapButton(page, 'Add a guest');
  await fillField(page, 'Name', 'Ollie');
  await fillField(page, 'Handicap index', '9');
  await tapButton(page, 'Add guest');
  await expect(page).toHaveURL(/\/paywall$/);

  await page.goto(`/round/${id}`);
  await expect(page.getByRole('button', { name: /Course handicap/ })).toHaveCount(8);
  expect((await fetchSnapshot(owner, id)).round.players).toHaveLength(8);
});

test('a Pro user adds a 9th player to a third group', async ({ openPhone, server }) => {
  const owner = await createAccount(server, 'Alex', { isPro: true });
  const { id } = await createRound([owner, ...SEVEN_GUESTS], { isStarted: false });
  const page = await openPhone(owner, `/round/${id}`);
  await addGuest(page, 'Ollie', '9');
  await expect(page.getByRole('button', { name: /^Ollie.*Group 3/ })).toBeVisible();
});

test('four players and three matches fit a phone without scrolling', async ({ openPhone, server }) => {
  const owner = await createAccount(server, 'Alex Morgan', { handicapIndex: 14 });
  const guests = [
    { name: 'Sam Okafor', handicapIndex: 6 },
    { name: 'Priya Nair', handicapIndex: 22 },
    { name: 'Dan Whitfield', handicapIndex: -1 },
  ];
  const created = await createRound([owner, ...guests], {
    createMatches: createMatchFactory('nassau', 'wolf', 'singles'),
  });
  await enterScores(owner, created, Object.fromEntries(created.playerIds.map((id, index) => [id, `${index + 4}`])));
  const page = await openPhone(owner, `/round/${created.id}`, { viewport: SAFE_AREA_VIEWPORT });
  await expect(getMatchStatus(page)).toBeInViewport({ ratio: 1 });
  await captureScreen(page, 'scoring-three-matches');
  await expect(page.getByRole('radio', { name: 'Dan Whitfield: 7 on hole 1' })).toBeInViewport({ ratio: 1 });
});

test('a round of 48 opens on my group and its match, and shows one group at a time', async ({ openPhone, server }) => {
  const [owner, player] = [await createAccount(server, 'Alex', { isPro: true }), await createAccount(server, 'Sam')];
  const { id } = await createRound([owner, ...createRange(2, 47).map((number) => `Guest ${number}`), player], {
    createMatches: (playerIds) =>
      createRange(0, 11).map((index) => createDefaultMatch(randomUUID(), 'bestBall', playerIds.slice(4 * index))),
  });
  const page = await openPhone(player, `/round/${id}`);
  await expect(page.getByRole('tab').first()).toHaveText('Group 12');
  await expect(page.getByTestId('match-banner')).toContainText('Guest 47 & Sam');
  await captureScreen(page, 'scoring-groups');

  await page.getByRole('tab', { name: 'Group 1', exact: true }).click();
  await expect(page.getByRole('radiogroup', { name: 'Alex on hole 1' })).toBeVisible();
  await expect(page.getByRole('radiogroup')).toHaveCount(4);
});

test('a press made offline opens a bet, and Undo takes it back', async ({ openPhone, server }) => {
  const { page } = await openMatch({ openPhone, server }, 'nassau', 'AA');
  await expect(getSyncBadge(page)).toHaveText('Synced');
  await enableAirplaneMode(page);
  await tapButton(page, 'Press');
  await captureScreen(page, 'press');
  await tapButton(page, /^Sam: press the front/);
  await expect(page.getByTestId('match-banner')).toContainText('Hole 3: 1 new press, 3 bets in play');
  await tapButton(page, 'Undo');
  await expect(page.getByTestId('match-banner')).toContainText('Hole 3: 2 bets in play');
});

test('a spectator opens a match’s bets and holes, and cannot concede it', async ({ openPhone, server }) => {
  const { created } = await openMatch({ openPhone, server }, 'nassau', 'B');
  const page = await openPhone(null, `/follow/${created.followCode}`);
  await getMatchStatus(page).click();
  await tapButton(page, /^Front/);
  await expect(page.getByText('Sam’s 4 beat 5')).toBeVisible();
  await expect(page.getByRole('button', { name: /^Concede/ })).toHaveCount(0);
});

test('conceding loses the match for the side that was ahead', async ({ openPhone, server }) => {
  const { page } = await openMatch({ openPhone, server }, 'singles', 'AA');
  await getMatchStatus(page).click();
  await tapButton(page, /^Concede the match/);
  await tapButton(page, 'Concede for Alex');
  await tapButton(page, 'Close');
  await expect(getMatchStatus(page)).toHaveText('Sam wins by concession');
});

test('a voided round pays nothing until it is reopened', async ({ openPhone, server }) => {
  const { page } = await openMatch({ openPhone, server }, 'singles', 'AA');
  await selectMenuItem(page, 'End early');
  await selectChoice(page, 'Open bets', 'Void');
  await tapButton(page, 'End round');
  await expectPoints(page, { Alex: '0', Sam: '0' });
  await selectMenuItem(page, 'Reopen round');
  await expect(getMatchStatus(page)).toHaveText('Alex 2 UP thru 2');
});

test('a correction after the end changes the result', async ({ openPhone, server }) => {
  const { page } = await openMatch({ openPhone, server }, 'singles', '=================A');
  await expect(getMatchStatus(page)).toHaveText('Alex wins 1 UP');
  await tapButton(page, 'Edit scores');
  await enterScore(page, 'Sam', 18, 3);
  await tapButton(page, 'See result');
  await expectPoints(page, { Sam: '+1', Alex: '−1' });
});

test('a handicap and a match changed after the start apply from the first hole', async ({ openPhone, server }) => {
  const { page } = await openMatch({ openPhone, server }, 'singles', '===');
  await selectMenuItem(page, 'Edit round');
  await tapButton(page, /^Sam Guest/);
  await fillField(page, 'Handicap index', '18');
  await captureScreen(page, 'player-sheet');
  await tapButton(page, 'Save player');
  await pickFormat(page, 'Skins');
  await saveMatch(page);
  await captureScreen(page, 'edit-round');
  await tapButton(page, 'Done');
  await expect(getMatchStatus(page)).toHaveText('Sam 3 UP thru 3');
  await expect(page.getByTestId('match-row')).toContainText('Sam leads with 3 skins');
});

test('nobody waits for a withdrawn player', async ({ openPhone, server }) => {
  const { page } = await openMatch({ openPhone, server }, 'singles', '=');
  await selectMenuItem(page, 'Edit round');
  await tapButton(page, /^Sam Guest/);
  await selectChoice(page, 'Status', 'Withdrawn');
  await tapButton(page, 'Save player');
  await tapButton(page, 'Done');
  await enterScore(page, 'Alex', 2, 4);
  await expect(getMatchStatus(page)).toHaveText('Alex 1 UP thru 2');
  await expect(page.getByRole('heading', { name: 'Hole 3' })).toBeVisible();
});

test('the back nine from the 18th wraps to the 10th and is decided over nine holes', async ({ openPhone, server }) => {
  const page = await openPhone(await createAccount(server, 'Alex'));
  await tapButton(page, 'New round');
  await tapButton(page, /^Gorse Point/);
  await selectChoice(page, 'Holes', 'Back 9');
  await tapButton(page, 'Start on hole 10');
  await selectChoice(page, 'Starting hole', 'Hole 18');
  await tapButton(page, 'Next: players');
  await addGuest(page, 'Sam', '0');
  await startSinglesMatch(page);
  for (const hole of [18, 10, 11, 12, 13]) await enterHole(page, hole, { Alex: 4, Sam: 5 });
  await expect(getMatchStatus(page)).toHaveText('Alex wins 5&4');
});

test('Play again works offline', async ({ openPhone, server }) => {
  const owner = await createAccount(server, 'Alex');
  const created = await createRound([owner, 'Sam']);
  await playSinglesHoles(owner, created, 'A');
  await finishRound(owner, created.id);
  const page = await openPhone(owner);
  await page.getByRole('link', { name: /Alex wins/ }).click();
  await expect(getSyncBadge(page)).toHaveText('Synced');
  await tapButton(page, 'Back');

  await enableAirplaneMode(page);
  await tapButton(page, 'Play again: Sam');
  await enterHole(page, 1, { Alex: 5, Sam: 4 });
  await expect(getMatchStatus(page)).toHaveText('Sam 1 UP thru 1');
});
