import { createAccount, createHttpClient } from './support/clients';
import { createPlannedEvent, startPlannedRound } from './support/events';
import { playSinglesMatch } from './support/matches';
import { playSinglesHoles } from './support/rounds';
import { setUpTestServer } from './support/test-server';
import { waitUntil } from './support/wait-until';

const FIRST_SIDE_WIN = 'AAA===============';
const SECOND_SIDE_WIN = 'BBBBB=============';
const HOUR_MS = 60 * 60_000;

const server = setUpTestServer();
let subscriber, freePlayer, round;

beforeEach(async () => {
  subscriber = await createAccount(server, 'Ann', { isPro: true });
  freePlayer = await createAccount(server, 'Ben');
  round = await playSinglesMatch([subscriber, freePlayer], FIRST_SIDE_WIN);
});

function fetchStories(account, { id } = round) {
  return account.get(`/stories/rounds/${id}`);
}

async function fetchStoryText(account, storyRound = round) {
  const [{ headline, paragraphs }] = (await fetchStories(account, storyRound)).body.stories;
  return [headline, ...paragraphs].join('\n');
}

function selectStoryRow() {
  return server.db('round_stories').where('round_id', round.id);
}

async function waitForStoredText() {
  return JSON.stringify(await waitUntil(async () => (await selectStoryRow().first()).stories));
}

function subscribeForOneHour({ id }) {
  return server
    .db('users')
    .where({ id })
    .update({ pro_expires_at: new Date(server.clock.now().getTime() + HOUR_MS) });
}

describe('writing', () => {
  test('a job writes the story before anyone asks for it', async () => {
    expect(await waitForStoredText()).toContain('3&2');
  });

  test('a reader gets the story when its job never ran', async () => {
    await waitForStoredText();
    await selectStoryRow().update({ stories: null });
    expect(await fetchStoryText(subscriber)).toContain('3&2');
  });

  test('a live match has no story', async () => {
    const liveRound = await playSinglesMatch([subscriber, freePlayer], 'AB');
    expect((await fetchStories(subscriber, liveRound)).body.stories).toEqual([]);
  });

  test('a correction rewrites the story', async () => {
    await waitForStoredText();
    await playSinglesHoles(subscriber, round, SECOND_SIDE_WIN);
    expect(await fetchStoryText(subscriber)).toContain('5&4');
  });

  test('a deleted round leaves no story', async () => {
    await subscriber.delete(`/rounds/${round.id}`);
    expect(await selectStoryRow()).toEqual([]);
  });

  test('a deleted account’s name leaves the stored story', async () => {
    await waitForStoredText();
    await freePlayer.post('/profile/deletion', { confirmation: 'DELETE' });
    expect(await waitForStoredText()).not.toContain('Ben');
  });

  test('the data export holds only the stories that the user may read', async () => {
    await waitForStoredText();
    expect((await subscriber.get('/profile/export')).body.stories).toHaveLength(1);
    expect((await freePlayer.get('/profile/export')).body.stories).toEqual([]);
  });
});

describe('the rivalry paragraph', () => {
  let laterRound;

  beforeEach(async () => {
    laterRound = await playSinglesMatch([subscriber, freePlayer], FIRST_SIDE_WIN);
  });

  test('counts earlier meetings', async () => {
    expect(await fetchStoryText(subscriber, laterRound)).toContain(
      'Ann moved further ahead of Ben in their rivalry, 2–0.',
    );
  });

  test('ignores later meetings', async () => {
    expect(await fetchStoryText(subscriber)).toMatch(/first meeting|starts Ann 1, Ben 0/);
  });

  test('follows a correction of an earlier round', async () => {
    await fetchStories(subscriber, laterRound);
    await playSinglesHoles(subscriber, round, SECOND_SIDE_WIN);
    expect(await fetchStoryText(subscriber, laterRound)).toContain('level with Ben at 1–1');
  });

  test('follows the deletion of an earlier round', async () => {
    await fetchStories(subscriber, laterRound);
    await subscriber.delete(`/rounds/${round.id}`);
    expect(await fetchStoryText(subscriber, laterRound)).toMatch(/first meeting|starts Ann 1, Ben 0/);
  });
});

describe('access', () => {
  test('a free player needs a subscription, even in a subscriber’s round', async () => {
    expect((await fetchStories(freePlayer)).status).toBe(402);
  });

  test('subscribing opens the stories of past rounds', async () => {
    await subscribeForOneHour(freePlayer);
    expect((await fetchStories(freePlayer)).status).toBe(200);
  });

  test('a story stays readable after a lapse, even if it was never opened', async () => {
    await subscribeForOneHour(freePlayer);
    server.clock.advanceTime({ hours: 2 });
    expect((await fetchStories(freePlayer)).status).toBe(200);
  });

  test('a story that is corrected after a lapse stays readable', async () => {
    await subscribeForOneHour(freePlayer);
    server.clock.advanceTime({ hours: 2 });
    await playSinglesHoles(freePlayer, round, SECOND_SIDE_WIN);
    expect(await fetchStoryText(freePlayer)).toContain('5&4');
  });

  test('a round played after a lapse is locked', async () => {
    await subscribeForOneHour(freePlayer);
    server.clock.advanceTime({ hours: 2 });
    const laterRound = await playSinglesMatch([freePlayer, 'Gus'], FIRST_SIDE_WIN);
    expect((await fetchStories(freePlayer, laterRound)).status).toBe(402);
  });

  test('an event covers its free members', async () => {
    const { sam, event } = await createPlannedEvent(server);
    const eventRound = await startPlannedRound(sam, event);
    await playSinglesHoles(sam, eventRound, FIRST_SIDE_WIN);
    expect((await fetchStories(sam, eventRound)).body.stories).toHaveLength(1);
  });

  test('a subscriber who is not in the round is refused', async () => {
    expect((await fetchStories(await createAccount(server, 'Cal', { isPro: true }))).status).toBe(403);
  });

  test('stories need a session', async () => {
    expect((await fetchStories(createHttpClient(server))).status).toBe(401);
  });
});
