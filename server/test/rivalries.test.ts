import { randomUUID } from 'node:crypto';
import { createAccount, createHttpClient } from './support/clients';
import { issueGuestLink } from './support/guests';
import { playSinglesMatch } from './support/matches';
import { playSinglesHoles } from './support/rounds';
import { setUpTestServer } from './support/test-server';

const FIRST_SIDE_WIN = 'AA================';
const SECOND_SIDE_WIN = 'BB================';
const EMPTY_RECORD = { won: 0, lost: 0, halved: 0 };

const server = setUpTestServer();
let ann, ben;

beforeEach(async () => {
  ann = await createAccount(server, 'Ann');
  ben = await createAccount(server, 'Ben');
});

async function fetchRivalry(account, opponentId) {
  return (await account.get(`/rivalries/${opponentId}`)).body;
}

async function fetchRecord(account, opponentId) {
  return (await fetchRivalry(account, opponentId)).record;
}

test('both rivals see the same record', async () => {
  for (const holeWinners of [FIRST_SIDE_WIN, FIRST_SIDE_WIN, SECOND_SIDE_WIN])
    await playSinglesMatch([ann, ben], holeWinners);
  expect(await fetchRecord(ann, ben.id)).toEqual({ won: 2, lost: 1, halved: 0 });
  expect(await fetchRecord(ben, ann.id)).toEqual({ won: 1, lost: 2, halved: 0 });
});

test('a match counts from its close-out, while the round goes on', async () => {
  await playSinglesMatch([ann, ben], 'A'.repeat(10));
  expect((await fetchRecord(ann, ben.id)).won).toBe(1);
});

test('a correction that reopens a match removes it', async () => {
  const round = await playSinglesMatch([ann, ben], 'A'.repeat(10));
  await playSinglesHoles(ann, round, 'B');
  expect(await fetchRecord(ann, ben.id)).toEqual(EMPTY_RECORD);
});

test('a correction changes the winner', async () => {
  const round = await playSinglesMatch([ann, ben], FIRST_SIDE_WIN);
  await playSinglesHoles(ann, round, SECOND_SIDE_WIN);
  expect(await fetchRecord(ann, ben.id)).toEqual({ won: 0, lost: 1, halved: 0 });
});

test('a deleted round no longer counts', async () => {
  const round = await playSinglesMatch([ann, ben], FIRST_SIDE_WIN);
  await ann.delete(`/rounds/${round.id}`);
  expect(await fetchRecord(ben, ann.id)).toEqual(EMPTY_RECORD);
});

test('a hidden round still counts', async () => {
  const round = await playSinglesMatch([ann, ben], FIRST_SIDE_WIN);
  await ben.put(`/rounds/${round.id}/visibility`, { isHidden: true });
  expect((await fetchRecord(ben, ann.id)).lost).toBe(1);
});

test('meetings are ordered by the date played, not the date entered', async () => {
  await playSinglesMatch([ann, ben], FIRST_SIDE_WIN, { date: '2026-06-02' });
  await playSinglesMatch([ann, ben], SECOND_SIDE_WIN, { date: '2026-06-01' });
  expect((await fetchRivalry(ann, ben.id)).recentMeetings.map(({ outcome }) => outcome)).toEqual([-1, 1]);
});

test('a lopsided run comes with a stroke suggestion', async () => {
  for (let count = 0; count < 3; count++) await playSinglesMatch([ann, ben], FIRST_SIDE_WIN);
  expect((await fetchRivalry(ben, ann.id)).suggestion.extraStrokes).toBe(2);
});

test('a guest has one record across their host’s rounds', async () => {
  const guest = { name: 'Gus', guestId: randomUUID() };
  await playSinglesMatch([ann, guest], FIRST_SIDE_WIN);
  await playSinglesMatch([ann, guest], SECOND_SIDE_WIN);
  expect(await fetchRecord(ann, guest.guestId)).toEqual({ won: 1, lost: 1, halved: 0 });
});

test('a claim moves a guest’s record to the account', async () => {
  const guest = { name: 'Ben', guestId: randomUUID() };
  const round = await playSinglesMatch([ann, guest], FIRST_SIDE_WIN);
  await ben.post(`/guests/claims/${await issueGuestLink(ann, round)}`);
  expect((await fetchRecord(ben, ann.id)).lost).toBe(1);
  expect(await fetchRecord(ann, guest.guestId)).toEqual(EMPTY_RECORD);
});

test('a guest who is given an account’s id does not count against that account', async () => {
  await playSinglesMatch([ann, { name: 'Ben', guestId: ben.id }], FIRST_SIDE_WIN);
  expect(await fetchRecord(ben, ann.id)).toEqual(EMPTY_RECORD);
});

test('the record survives the opponent’s account deletion', async () => {
  await playSinglesMatch([ann, ben], FIRST_SIDE_WIN);
  await ben.post('/profile/deletion', { confirmation: 'DELETE' });
  expect((await fetchRecord(ann, ben.id)).won).toBe(1);
});

test('a stranger sees nothing of other people’s matches', async () => {
  await playSinglesMatch([ann, ben], FIRST_SIDE_WIN);
  const rivalry = await fetchRivalry(await createAccount(server, 'Cal'), ann.id);
  expect(rivalry).toMatchObject({ record: EMPTY_RECORD, other: { grossAverage: null }, recentMeetings: [] });
});

test('nobody is their own partner', async () => {
  await playSinglesMatch([ann, ben], FIRST_SIDE_WIN);
  expect((await fetchRivalry(ann, ann.id)).partnerRecord).toEqual(EMPTY_RECORD);
});

test('a rivalry needs a session', async () => {
  expect((await createHttpClient(server).get(`/rivalries/${ben.id}`)).status).toBe(401);
});

test('a malformed id is refused', async () => {
  expect((await ann.get('/rivalries/%00')).status).toBe(400);
});
