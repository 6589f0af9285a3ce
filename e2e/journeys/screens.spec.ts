import { issueGuestLink } from '../../server/test/support/guests';
import { captureScreen, fillField, getVisibleText, openTab, tapButton } from '../support/actions';
import { chooseBlankPhoto, tapKeys } from '../support/course-actions';
import { openPlannedRound } from '../support/event-actions';
import { test as baseTest, expect } from '../support/fixtures';
import { pickFormat, saveMatch, selectMenuItem } from '../support/round-actions';
import { createSampleData } from '../support/sample-data';
import { checkLayout, checkScreen, checkSheet } from '../support/screen-check';
import { confirmMailedCode } from '../support/sign-up';

const test = baseTest.extend({
  sample: [
    async ({ server }, provideFixture) => provideFixture(await createSampleData(server)),
    { scope: 'worker', timeout: 240_000 },
  ],
});

test('screens: signing up and the empty tabs', async ({ openPhone, server }) => {
  const page = await openPhone(null);
  await checkScreen(page, 'sign-in');
  await page.getByRole('radio', { name: 'Create account' }).click();
  await fillField(page, 'E-mail', 'morgan.screens@example.com');
  await fillField(page, 'Password', 'first password');
  await tapButton(page, 'Send my code');
  await page.getByRole('textbox', { name: 'Code' }).waitFor();
  await checkScreen(page, 'code');
  await confirmMailedCode(page, server, 'morgan.screens@example.com');
  await fillField(page, 'Your name', 'Morgan');
  await fillField(page, 'Username', 'morgan_screens');
  await fillField(page, 'Handicap index', '14.2');
  await checkScreen(page, 'first-run');
  await tapButton(page, 'Let’s play');
  for (const tab of ['Home', 'Rounds', 'Friends', 'Events']) {
    await openTab(page, tab);
    await checkScreen(page, `empty-${tab.toLowerCase()}`);
  }
  await tapButton(page, 'New event');
  await page.getByRole('button', { name: 'Start 7-day free trial' }).waitFor();
  await checkScreen(page, 'paywall');
});

test('screens: the tabs, inbox and profile', async ({ openPhone, sample }) => {
  const page = await openPhone(sample.alex);
  for (const tab of ['Home', 'Rounds', 'Events', 'Friends', 'Profile']) {
    await openTab(page, tab);
    await checkScreen(page, `tab-${tab.toLowerCase()}`);
  }
  await tapButton(page, 'Update handicap index');
  await checkSheet(page, 'handicap');
  await tapButton(page, 'Delete account');
  await checkSheet(page, 'delete-account');
  await tapButton(page, 'Hidden rounds');
  await checkScreen(page, 'hidden-rounds');
  await page.goto('/inbox');
  await checkScreen(page, 'inbox');
});

test('screens: friends and a rivalry', async ({ openPhone, sample }) => {
  const page = await openPhone(sample.alex, `/friend/${sample.sam.id}`);
  await page.getByRole('heading', { name: 'Running points' }).waitFor();
  await checkScreen(page, 'rivalry');
  await tapButton(page, 'Player menu');
  await tapButton(page, 'Report');
  await checkSheet(page, 'report');
  await page.goto('/add-friend');
  await fillField(page, 'Name or username', 'ma');
  await page.getByRole('button', { name: /^Maximiliana/ }).waitFor();
  await checkScreen(page, 'add-friend');
});

test('screens: setting up a round', async ({ openPhone, sample }) => {
  const page = await openPhone(sample.alex, '/round/new');
  await page.getByRole('button', { name: /^Kettle Ridge/ }).waitFor();
  await checkScreen(page, 'setup-course');
  await tapButton(page, /^Kettle Ridge/);
  await checkScreen(page, 'course-detail');
  await tapButton(page, 'Edit');
  await checkScreen(page, 'course-card');
  await tapButton(page, 'Next: tees');
  await checkScreen(page, 'course-tees');
  await tapButton(page, 'Save course');
  await tapButton(page, 'Use this course');
  await checkScreen(page, 'setup-tee');
  await tapButton(page, 'Next: players');
  for (const name of [/^Sam Friend/, /^Maximiliana.* Friend/, /^Priya Friend/]) await tapButton(page, name);
  await checkScreen(page, 'setup-players');
  await tapButton(page, 'Next: matches');
  await pickFormat(page, 'Nassau');
  await tapButton(page, /^House rules/);
  await checkScreen(page, 'setup-match');
  await tapButton(page, /Change game/);
  await checkSheet(page, 'setup-formats');
  await saveMatch(page);
  await checkScreen(page, 'setup-matches');
  await tapButton(page, 'Next: review');
  await checkScreen(page, 'setup-start');
});

test('screens: scoring', async ({ openPhone, sample: { alex, rounds } }) => {
  const page = await openPhone(alex, `/round/${rounds.liveNassau.id}/score`);
  await checkScreen(page, 'scoring');
  await page.getByRole('radio', { name: 'Alex: other score' }).click();
  await checkSheet(page, 'scoring-other');
  await tapButton(page, 'Press');
  await checkSheet(page, 'scoring-press');
  await page.getByTestId('match-banner').click();
  await checkSheet(page, 'match-details');
  await tapButton(page, 'Round menu');
  await checkSheet(page, 'round-menu');
  await selectMenuItem(page, 'End early');
  await checkSheet(page, 'round-end');
  await selectMenuItem(page, 'Follow code');
  await checkSheet(page, 'round-code');
  await page.goto(`/round/${rounds.liveWolf.id}/score`);
  await checkScreen(page, 'scoring-wolf');
  await selectMenuItem(page, 'Edit round');
  await checkScreen(page, 'round-edit');
});

test('screens: results', async ({ openPhone, sample: { alex, rounds } }) => {
  const page = await openPhone(alex, `/round/${rounds.finalSingles.id}/result`);
  await page.getByRole('article').waitFor();
  await checkScreen(page, 'result');
  await tapButton(page, 'Share card');
  await checkSheet(page, 'share-card');
  await page.goto(`/round/${rounds.finalLongNames.id}/result`);
  await checkScreen(page, 'result-long-names');
});

test('screens: uploading a scorecard', async ({ openPhone, sample }) => {
  const page = await openPhone(sample.alex, '/upload');
  await checkScreen(page, 'upload');
  await chooseBlankPhoto(page);
  await tapButton(page, 'Row 1, hole 1: empty');
  await tapKeys(page, [5, 4, 4]);
  await checkScreen(page, 'upload-scores');
  await tapButton(page, 'Hide the keypad');
  await tapButton(page, 'Next: course');
  await tapButton(page, /^Find the course/);
  await tapButton(page, /^Millbrook/);
  await checkScreen(page, 'upload-course');
  await tapButton(page, 'Next: players');
  await checkScreen(page, 'upload-players');
  await tapButton(page, /^Who is Row 1/);
  await tapButton(page, /^That’s me/);
  await tapButton(page, 'Next: game');
  await checkScreen(page, 'upload-game');
});

test('screens: a trip', async ({ openPhone, sample }) => {
  const page = await openPhone(sample.alex, `/event/${sample.trip.id}`);
  await page.getByTestId('event-story').waitFor();
  await checkScreen(page, 'trip-standings');
  await openTab(page, 'People');
  await checkScreen(page, 'trip-people');
  await tapButton(page, 'Edit Thistles');
  await checkSheet(page, 'trip-team');
  await tapButton(page, /^Sam/);
  await checkSheet(page, 'trip-member');
  await tapButton(page, 'Add people');
  await checkScreen(page, 'trip-add-people');
  await tapButton(page, 'Back');
  await openTab(page, 'Schedule');
  await checkScreen(page, 'trip-schedule');
  await tapButton(page, 'Add a round');
  await checkScreen(page, 'trip-new-round');
  await tapButton(page, 'Back');
  await openPlannedRound(page, 'Round 4');
  await checkScreen(page, 'trip-tee-sheet');
  await tapButton(page, /^Edit match: .*Alex/);
  await checkSheet(page, 'trip-match');
});

test('screens: expenses', async ({ openPhone, sample }) => {
  const page = await openPhone(sample.alex, `/event/${sample.trip.id}`);
  await openTab(page, 'Expenses');
  await checkScreen(page, 'expenses');
  await tapButton(page, 'Add expense');
  await checkSheet(page, 'expense-new');
  await tapButton(page, 'Settle up');
  await checkSheet(page, 'expense-settle-up');
  await tapButton(page, /^See all/);
  await checkScreen(page, 'expense-list');
});

test('screens: a league', async ({ openPhone, sample }) => {
  const page = await openPhone(sample.alex, `/event/${sample.league.id}`);
  await page.getByTestId('event-story').waitFor();
  await checkScreen(page, 'league-standings');
  await page.getByRole('listitem', { name: /Maximiliana/ }).click();
  await checkSheet(page, 'league-breakdown');
  await tapButton(page, 'Event menu');
  await tapButton(page, /^Edit event/);
  await checkScreen(page, 'league-editor');
});

test('screens: invitations', async ({ openPhone, sample: { alex, newcomer, rounds, trip } }) => {
  const page = await openPhone(newcomer, `/join/${rounds.liveWolf.invitationToken}`);
  await checkScreen(page, 'join-round');
  await page.goto(`/event/join/${trip.invitationToken}`);
  await checkScreen(page, 'join-event');
  await page.goto(`/claim/${await issueGuestLink(alex, rounds.liveWolf, 2)}`);
  await checkScreen(page, 'claim');
});

test('screens: with no account', async ({ openPhone, sample: { alex, rounds, trip } }) => {
  const page = await openPhone(null, '/follow');
  await checkScreen(page, 'follow-code');
  await page.goto(`/follow/${rounds.liveNassau.followCode}`);
  await checkScreen(page, 'follow');
  await page.goto(`/tv/${trip.followCode}`);
  await page.getByRole('heading', { name: 'Teams' }).waitFor();
  await checkScreen(page, 'follow-event');
  await page.goto(`/guest/${await issueGuestLink(alex, rounds.liveNassau, 3)}`);
  await page.getByRole('button', { name: 'Guest menu' }).waitFor();
  await checkScreen(page, 'guest-scoring');
  await page.goto('/no-such-page');
  await checkScreen(page, 'not-found');
});

for (const eventKey of ['trip', 'league']) {
  test(`screens: the TV board of a ${eventKey}`, async ({ openPhone, sample }) => {
    const { followCode } = sample[eventKey];
    const page = await openPhone(null, `/tv/${followCode}`, { viewport: { width: 1920, height: 1080 } });
    await expect(getVisibleText(page, followCode)).toBeVisible();
    await page.getByRole('button', { name: 'Show controls' }).waitFor();
    await checkLayout(page, `the TV board of a ${eventKey}`);
    await captureScreen(page, `tv-${eventKey}`);
  });
}
