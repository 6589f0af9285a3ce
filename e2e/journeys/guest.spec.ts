import { createAccount } from '../../server/test/support/clients';
import { issueGuestLink } from '../../server/test/support/guests';
import { createRound, finishRound, NEUTRAL_COURSE, playSinglesHoles } from '../../server/test/support/rounds';
import {
  captureScreen,
  disableAirplaneMode,
  enableAirplaneMode,
  getVisibleText,
  openTab,
  readSheetLink,
  tapButton,
} from '../support/actions';
import { expect, test } from '../support/fixtures';
import { openPerson } from '../support/friend-actions';
import {
  enterHole,
  getMatchStatus,
  pickCourseAndTee,
  selectMenuItem,
  startSinglesMatch,
} from '../support/round-actions';
import { signUp } from '../support/sign-up';

/** The host loses 10&8 to the guest Pat. */
async function playEarlierRound(host) {
  const created = await createRound([host, 'Pat'], { date: '2020-05-01' });
  await playSinglesHoles(host, created, 'BBBBBBBBBB');
  await finishRound(host, created.id);
  return created;
}

test('journey: guest', async ({ openPhone, server }) => {
  const host = await createAccount(server, 'Alex');
  await playEarlierRound(host);
  const hostPage = await openPhone(host);
  let guestPage, guestUrl;

  await test.step('the host adds a past guest and shows their link', async () => {
    await pickCourseAndTee(hostPage, 'Gorse Point', NEUTRAL_COURSE.tees[0].name);
    await tapButton(hostPage, /^Pat Past guest/);
    await expect(hostPage.getByRole('heading', { name: 'Friends and past guests' })).toBeHidden();
    await startSinglesMatch(hostPage);
    await selectMenuItem(hostPage, 'Guest links');
    await tapButton(hostPage.getByRole('dialog'), /^Pat/);
    await hostPage.getByTestId('link-url').waitFor();
    await captureScreen(hostPage, 'guest-link');
    guestUrl = await readSheetLink(hostPage);
  });

  await test.step('the guest scores with no account, and the host sees it', async () => {
    guestPage = await openPhone(null, guestUrl);
    await enterHole(guestPage, 1, { Alex: 5, Pat: 4 });
    await expect(getMatchStatus(hostPage)).toHaveText('Pat 1 UP thru 1');
    await captureScreen(guestPage, 'guest-scoring');
  });

  await test.step('the link reopens offline, and its queue is sent on reconnecting', async () => {
    await enableAirplaneMode(guestPage);
    await enterHole(guestPage, 2, { Alex: 5, Pat: 4 });
    await expect(getMatchStatus(guestPage)).toHaveText('Pat 2 UP thru 2');
    await guestPage.reload();
    await expect(getMatchStatus(guestPage)).toHaveText('Pat 2 UP thru 2');
    await disableAirplaneMode(guestPage);
    await expect(getMatchStatus(hostPage)).toHaveText('Pat 2 UP thru 2');
  });

  await test.step('the guest signs up and claims both rounds', async () => {
    await tapButton(guestPage, 'Guest menu');
    await tapButton(guestPage, /^Keep my results/);
    await signUp(guestPage, server, { displayName: 'Patricia' });
    await expect(guestPage.getByRole('heading', { name: 'Are you Pat?' })).toBeVisible();
    await captureScreen(guestPage, 'guest-claim');
    await tapButton(guestPage, 'Claim 2 rounds');
    await expect(getVisibleText(guestPage, 'Pat 2 UP thru 2')).toBeVisible();
    await expect(getVisibleText(guestPage, 'Pat wins 10&8')).toBeVisible();
  });

  await test.step('the host has a friend in place of the guest', async () => {
    await hostPage.goto('/');
    await openTab(hostPage, 'Friends');
    await expect(hostPage.getByRole('button', { name: /^Patricia @/ })).toBeVisible();
    await expect(hostPage.getByRole('heading', { name: 'Past guests' })).toBeHidden();
  });

  await test.step('the link has ended', async () => {
    await guestPage.goto(guestUrl);
    await expect(guestPage.getByRole('heading', { name: 'This link no longer works' })).toBeVisible();
    await captureScreen(guestPage, 'guest-link-ended');
  });
});

test('a link to a final round opens on the result', async ({ openPhone, server }) => {
  const host = await createAccount(server, 'Alex');
  const page = await openPhone(null, `/guest/${await issueGuestLink(host, await playEarlierRound(host))}`);
  await expect(page.getByRole('button', { name: 'Keep my results' })).toBeVisible();
  await expect(getMatchStatus(page)).toHaveText('Pat wins 10&8');
  await captureScreen(page, 'guest-result');
});

test('a past guest claims their history from the link on their Friends page', async ({ openPhone, server }) => {
  const host = await createAccount(server, 'Alex');
  await playEarlierRound(host);
  const hostPage = await openPhone(host);
  await openPerson(hostPage, 'Pat');
  await tapButton(hostPage, 'Invite to claim their rounds');
  const claimUrl = await readSheetLink(hostPage);
  await captureScreen(hostPage, 'guest-person');

  const guestPage = await openPhone(await createAccount(server, 'Patricia'), claimUrl);
  await tapButton(guestPage, 'Claim 1 round');
  await expect(getVisibleText(guestPage, 'Pat wins 10&8')).toBeVisible();
});
