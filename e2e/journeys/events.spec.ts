import { createAccount } from '../../server/test/support/clients';
import {
  addMembers,
  createPlannedEvent,
  EVENT_SETTINGS,
  fetchEvent,
  planRound,
  startPlannedRound,
} from '../../server/test/support/events';
import { makeFriends } from '../../server/test/support/friends';
import {
  captureScreen,
  disableAirplaneMode,
  enableAirplaneMode,
  fillField,
  getVisibleText,
  openTab,
  tapButton,
} from '../support/actions';
import { savePlansWith, selectRadio } from '../support/event-actions';
import { expect, test } from '../support/fixtures';
import { enterHole, getMatchStatus } from '../support/round-actions';

test('check 11: an approved request becomes a member and is gone', async ({ openPhone, server }) => {
  const { alex, event } = await createPlannedEvent(server);
  const jo = await createAccount(server, 'Jo Marsh');
  await makeFriends(alex, jo);
  const alexPage = await openPhone(alex, `/event/${event.id}`);
  await openTab(alexPage, 'People');

  const joPage = await openPhone(jo, '/events');
  await tapButton(joPage, 'Ask to join Spring Trip');
  await expect(getVisibleText(joPage, /^Request sent/)).toBeVisible();
  await expect(alexPage.getByRole('heading', { name: 'Asking to join' })).toBeVisible();
  await captureScreen(alexPage, 'event-request');
  await tapButton(alexPage, 'Approve Jo Marsh');

  await expect(alexPage.getByRole('button', { name: /^Jo Marsh/ })).toBeVisible();
  await expect(alexPage.getByRole('heading', { name: 'Asking to join' })).toBeHidden();
});

test('New event opens the Paywall for a free account', async ({ openPhone, server }) => {
  const page = await openPhone(await createAccount(server, 'Alex'), '/events');
  await tapButton(page, 'New event');
  await expect(page).toHaveURL(/\/paywall/);
});

test('an invitee joins as the guest who was added for them', async ({ openPhone, server }) => {
  const { event } = await createPlannedEvent(server);
  const page = await openPhone(await createAccount(server, 'Kit Lowe'), `/event/join/${event.invitationToken}`);
  await selectRadio(page, 'I’m Kit');
  await captureScreen(page, 'event-invitation');
  await tapButton(page, 'Join as Kit');
  await expect(getVisibleText(page, 'You v Sam')).toBeVisible();
});

test('two phones start a planned round from Home with no signal, and their cards merge', async ({
  openPhone,
  server,
}) => {
  const { alex, sam, event } = await createPlannedEvent(server);
  const pages = [await openPhone(alex), await openPhone(sam)];
  for (const page of pages) {
    await expect(page.getByRole('button', { name: 'Start Round 1' })).toBeVisible();
    await captureScreen(page, 'event-home');
    await enableAirplaneMode(page);
    await tapButton(page, 'Start Round 1');
  }
  await enterHole(pages[0], 1, { Sam: 3 });
  await expect(getMatchStatus(pages[1])).toBeVisible();
  await pages[1].goto(`/event/${event.id}`);
  await tapButton(pages[1], 'Score Round 1');
  await enterHole(pages[1], 1, { Kit: 5 });

  for (const page of pages) await disableAirplaneMode(page);
  for (const page of pages) await expect(getMatchStatus(page)).toHaveText('Sam 1 UP thru 1');
});

test('an organizer sets a match by hand, swaps a player and undoes the swap', async ({ openPhone, server }) => {
  const { alex, event } = await createPlannedEvent(server);
  const { rounds } = await planRound(alex, await addMembers(alex, event, ['Jo', 'Lee']), {
    format: 'bestBall',
    lineups: [],
  });
  const page = await openPhone(alex, `/event/${event.id}/plan/${rounds[1].id}`);
  await tapButton(page, 'Add match');
  for (const name of ['Alex', 'Sam', 'Kit', 'Jo']) await page.getByRole('checkbox', { name }).click();
  await captureScreen(page, 'event-match-sheet');
  await savePlansWith(page, 'Save match');
  await page.reload();

  await tapButton(page, /^Sam /);
  await tapButton(page, 'Swap with another player');
  await tapButton(page.getByRole('dialog'), /^Lee Bye/);
  await expect(page.getByRole('button', { name: 'Edit match: Alex & Lee v Kit & Jo' })).toBeVisible();
  await page.getByText('Undo').click();
  await expect(page.getByRole('button', { name: 'Edit match: Alex & Sam v Kit & Jo' })).toBeVisible();
});

test('saving the editor keeps what another organizer changed meanwhile', async ({ openPhone, server }) => {
  const { alex, event } = await createPlannedEvent(server);
  const page = await openPhone(alex, `/event/${event.id}/settings`);
  await fillField(page, 'Event name', 'Autumn Trip');
  const refetch = page.waitForResponse(
    async (response) => response.url().endsWith(`/api/events/${event.id}`) && (await response.json()).winPts === 3,
  );
  await alex.put(`/events/${event.id}/settings`, { revision: 1, settings: { ...EVENT_SETTINGS, winPts: 3 } });
  await refetch;
  await captureScreen(page, 'event-editor');
  await tapButton(page, 'Save event');
  await expect.poll(() => fetchEvent(alex, event)).toMatchObject({ name: 'Autumn Trip', winPts: 3 });
});

test('an organizer approves a request from the Friends tab', async ({ openPhone, server }) => {
  const { alex, event } = await createPlannedEvent(server);
  const jo = await createAccount(server, 'Jo Marsh');
  await makeFriends(alex, jo);
  await jo.post(`/events/${event.id}/requests`);
  const page = await openPhone(alex, '/friends');

  await tapButton(page, 'Approve Jo Marsh');

  await expect(page.getByRole('heading', { name: 'Asking to join Spring Trip' })).toBeHidden();
  expect((await fetchEvent(alex, event)).members.map(({ name }) => name)).toContain('Jo Marsh');
});

test('a member who is not in a round opens it with no scoring controls', async ({ openPhone, server }) => {
  const { alex, sam, event } = await createPlannedEvent(server);
  const jo = await createAccount(server, 'Jo');
  const round = await startPlannedRound(sam, await addMembers(alex, event, [jo]));

  const page = await openPhone(jo, `/round/${round.id}/score`);

  await expect(page.getByRole('heading', { name: 'Scorecard' })).toBeVisible();
  await expect(page.getByRole('radio')).toHaveCount(0);
});

test('an organizer who is not in a round can score it', async ({ openPhone, server }) => {
  const { alex, sam, event } = await createPlannedEvent(server);
  const round = await startPlannedRound(sam, event);
  const page = await openPhone(alex, `/round/${round.id}/score`);

  await enterHole(page, 1, { Sam: 3, Kit: 5 });

  await expect(getMatchStatus(page)).toHaveText('Sam 1 UP thru 1');
});
