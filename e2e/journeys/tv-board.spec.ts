import { createAccount } from '../../server/test/support/clients';
import { addMembers, createEvent, createTeams, planRound, startPlannedRound } from '../../server/test/support/events';
import { playSinglesHoles } from '../../server/test/support/rounds';
import { getVisibleText, tapButton } from '../support/actions';
import { expect, test } from '../support/fixtures';
import { getCupScore, readStandings } from '../support/standings-actions';

const TELEVISION = { viewport: { width: 1920, height: 1080 } };

/** A cup of one singles, in which Alex is 2 up on Sam. */
async function startCup(server) {
  const alex = await createAccount(server, 'Alex', { isPro: true });
  const emptyEvent = await createEvent(alex, { scoringMode: 'teamMatch' });
  await addMembers(alex, emptyEvent, ['Sam']);
  await createTeams(alex, emptyEvent, { Reds: ['Alex'], Blues: ['Sam'] });
  const event = await planRound(alex, emptyEvent, { format: 'singles', lineups: [[['Alex'], ['Sam']]] });
  const round = await startPlannedRound(alex, event);
  await playSinglesHoles(alex, round, 'AA');
  return { alex, event, finishMatch: () => playSinglesHoles(alex, round, 'AAAAAAAAAA') };
}

test('the TV board turns its pages by itself', async ({ server, openPhone }) => {
  const { event } = await startCup(server);
  const page = await openPhone(null, `/tv/${event.followCode}`, TELEVISION);
  await expect(page.getByRole('img', { name: 'Alex v Sam: Alex 2 UP thru 2' })).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Players' })).toBeVisible({ timeout: 30_000 });
});

test('the TV board says when it is stale, and catches up by itself', async ({ server, openPhone }) => {
  const { event, finishMatch } = await startCup(server);
  const page = await openPhone(null, `/tv/${event.followCode}`, TELEVISION);
  await expect(getCupScore(page, 'Reds', 0)).toBeVisible();

  await page.context().route('**/api/standings/**', (route) => route.abort());
  await finishMatch();
  await expect(page.getByText(/^Not live/)).toBeVisible();

  await page.context().unrouteAll();
  await expect(getCupScore(page, 'Reds', 1)).toBeVisible();
  await expect(page.getByText(/^Not live/)).toBeHidden();
});

test('an event’s code opens its live round on a phone with no account', async ({ server, openPhone }) => {
  const { event, finishMatch } = await startCup(server);
  const page = await openPhone(null, `/follow/${event.followCode.toLowerCase()}`);
  await tapButton(page, 'Round 1 scorecard');
  await expect(page.getByRole('heading', { name: 'Scorecard' })).toBeVisible();
  await finishMatch();
  await expect(getVisibleText(page, /10&8/).first()).toBeVisible();
});

test('a member’s standings update by themselves, and a row opens its rounds', async ({ server, openPhone }) => {
  const { alex, event, finishMatch } = await startCup(server);
  const page = await openPhone(alex, `/event/${event.id}`);
  await expect(page.getByText('Reds clinch it if the lead holds for Alex (2 UP thru 2).')).toBeVisible();
  await finishMatch();
  await expect.poll(() => readStandings(page, 'Teams')).toEqual(['1. Reds, 1 point', '2. Blues, 0 points']);

  await page.getByRole('listitem', { name: '1. Reds' }).click();
  await tapButton(page.getByRole('dialog'), /^Round 1/);
  await expect(page.getByRole('heading', { name: 'Scorecard' })).toBeVisible();
});
