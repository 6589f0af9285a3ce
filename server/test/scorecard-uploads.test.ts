import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { MAX_UPLOAD_BYTES } from '@golf/core';
import sharp from 'sharp';
import { createAccount } from './support/clients';
import { drawCard, PLAIN_CARD } from './support/drawn-cards';
import { setUpTestServer } from './support/test-server';
import { waitUntil } from './support/wait-until';

const READING_TIMEOUT_MS = 150_000;

const server = setUpTestServer();
let account, id;

beforeEach(async () => {
  account = await createAccount(server, 'Alex');
  id = randomUUID();
});
// Without its row, a queued photo is not read, which keeps the queue short for the next test.
afterEach(() => server.db('scorecard_uploads').delete());

function createBlankImage(width = 60, height = 40) {
  return sharp({ create: { width, height, channels: 3, background: 'green' } });
}

async function uploadImage(uploader, content, purpose = 'course') {
  const response = await fetch(`${server.url}/api/scorecards/${id}/image?purpose=${purpose}`, {
    method: 'PUT',
    headers: { authorization: `Bearer ${uploader.token}` },
    body: content ?? (await createBlankImage().png().toBuffer()),
  });
  return { status: response.status, body: await response.json() };
}

function downloadImage(downloader) {
  return fetch(`${server.url}/api/scorecards/${id}/image`, {
    headers: { authorization: `Bearer ${downloader.token}` },
  });
}

function waitForOutcome(uploader) {
  return waitUntil(async () => {
    const { body } = await uploader.get(`/scorecards/${id}`);
    return ['parsed', 'failed'].includes(body.status) && body;
  }, READING_TIMEOUT_MS);
}

function isImageStored() {
  return existsSync(path.join(server.services.settings.UPLOAD_DIRECTORY, `scorecards/${account.id}/${id}.jpg`));
}

describe('parsing', () => {
  let card;
  beforeAll(async () => void (card = await drawCard(1, { ...PLAIN_CARD, playerCount: 2 })));

  test(
    'a subscriber’s round upload reads the players',
    async () => {
      const subscriber = await createAccount(server, 'Sam', { isPro: true });
      await uploadImage(subscriber, card.image, 'round');
      expect((await waitForOutcome(subscriber)).reading.players).toHaveLength(2);
    },
    READING_TIMEOUT_MS,
  );

  test(
    'a free course scan reads the pars and no players',
    async () => {
      await uploadImage(account, card.image);
      const { reading } = await waitForOutcome(account);
      expect(reading).toMatchObject({ pars: card.labels.pars.map((value) => ({ value })), players: [] });
    },
    READING_TIMEOUT_MS,
  );

  test(
    'a photo of something else fails, also when it waits behind another',
    async () => {
      await uploadImage(account);
      id = randomUUID();
      await uploadImage(account);
      await waitUntil(() => server.db('scorecard_uploads').where({ id, status: 'failed' }).first(), READING_TIMEOUT_MS);
      expect(await waitForOutcome(account)).toEqual({ id, status: 'failed', reading: null });
    },
    READING_TIMEOUT_MS,
  );

  test('an upload whose worker died fails at its deadline', async () => {
    const now = server.clock.now();
    const row = { id, user_id: account.id, purpose: 'course', image_key: '', status: 'parsing' };
    await server.db('scorecard_uploads').insert({ ...row, created_at: now, deadline_at: now });
    expect((await account.get(`/scorecards/${id}`)).body.status).toBe('failed');
  });
});

test('a round upload needs a subscription', async () => {
  expect((await uploadImage(account, undefined, 'round')).status).toBe(402);
  expect(isImageStored()).toBe(false);
});

test('the stored photo is upright and has no metadata', async () => {
  const exif = { IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '40/1 44/1 0/1' } };
  await uploadImage(
    account,
    await createBlankImage(60, 40).withMetadata({ orientation: 6 }).withExif(exif).jpeg().toBuffer(),
  );
  const metadata = await sharp(await (await downloadImage(account)).arrayBuffer()).metadata();
  expect(metadata).toMatchObject({ format: 'jpeg', width: 40, height: 60 });
  expect(metadata.exif).toBeUndefined();
});

test('only the owner reaches an upload', async () => {
  await uploadImage(account);
  const stranger = await createAccount(server, 'Kim');
  expect((await downloadImage(stranger)).status).toBe(404);
  expect((await stranger.get(`/scorecards/${id}`)).status).toBe(404);
  expect((await uploadImage(stranger)).status).toBe(404);
});

test('a retried upload appears once in the data export', async () => {
  await uploadImage(account);
  await uploadImage(account);
  expect((await account.get('/profile/export')).body.scorecardUploads).toMatchObject([{ id }]);
});

test.each([
  ['an empty body', async () => '', 400],
  ['text', async () => 'hello', 400],
  ['an SVG', async () => '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>', 400],
  ['a truncated JPEG', async () => (await createBlankImage(900, 900).jpeg().toBuffer()).subarray(0, 1000), 400],
  ['too many pixels', () => createBlankImage(8000, 7000).jpeg().toBuffer(), 413],
  ['too many bytes', async () => Buffer.alloc(MAX_UPLOAD_BYTES + 1), 413],
])('%s is refused', async (_description, createContent, expectedStatus) => {
  expect((await uploadImage(account, await createContent())).status).toBe(expectedStatus);
});

test('the eleventh upload in a minute is refused', async () => {
  for (let uploadCount = 0; uploadCount < 10; uploadCount++) await uploadImage(account);
  expect((await uploadImage(account)).status).toBe(429);
});

test(
  'deleting the account removes its photos',
  async () => {
    await uploadImage(account);
    await waitForOutcome(account);
    expect(isImageStored()).toBe(true);
    await account.post('/profile/deletion', { confirmation: 'DELETE' });
    await waitUntil(() => !isImageStored());
  },
  READING_TIMEOUT_MS,
);
