import { ApiError, createRange } from '@golf/core';
import { NetworkError } from '../src/api/errors';
import { LocalDatabase, prepareConnection } from '../src/storage/local-database';
import { MAX_CACHED_QUERIES, QueryStorage } from '../src/storage/query-storage';
import { MAX_STORED_ROUNDS, RoundStorage } from '../src/storage/round-storage';
import { CourseEditQueue } from '../src/sync/course-edit-queue';
import { EMPTY_RECORD } from '../src/sync/local-round';
import { createTestServices } from './support/services';

const RECORD = { ...EMPTY_RECORD, snapshot: { version: 1 } };
const OP = { id: 'op', type: 'start' };
const NOTICE = { id: 'notice', message: 'Refused', refusedOp: OP };
const [FIRST_EDIT, SECOND_EDIT] = ['first', 'second'].map((id) => ({ param: { id }, json: { name: id } }));

let database;
let otherDatabase;
beforeEach(async () => {
  const connection = await prepareConnection(await createTestServices(null).openDatabase());
  database = new LocalDatabase(connection, 'owner');
  otherDatabase = new LocalDatabase(connection, 'otherOwner');
});

async function overfillQueryCache() {
  const storage = new QueryStorage(database);
  for (const updatedAt of createRange(0, MAX_CACHED_QUERIES))
    await storage.saveQuery({ key: String(updatedAt), data: {}, updatedAt });
  return storage.loadQueries();
}

describe('owners', () => {
  test('do not see each other’s rounds or cached answers', async () => {
    await new RoundStorage(otherDatabase).saveUpdate('round', { record: RECORD, addedOps: [OP] }, 1);
    await new QueryStorage(otherDatabase).saveQuery({ key: 'key', data: {}, updatedAt: 1 });
    const storage = new RoundStorage(database);
    expect(await storage.listStartupRoundIds()).toEqual([]);
    expect(await storage.loadRound('round')).toEqual({ record: EMPTY_RECORD, pendingOps: [], notices: [] });
    expect(await new QueryStorage(database).loadQueries()).toEqual([]);
  });

  test('erase only their own queue', async () => {
    const [storage, otherStorage] = [new RoundStorage(database), new RoundStorage(otherDatabase)];
    await otherStorage.saveUpdate('round', { addedOps: [OP] }, 1);
    await storage.saveUpdate('round', { addedOps: [OP] }, 1);
    await database.deleteOwnRows();
    expect((await storage.loadRound('round')).pendingOps).toEqual([]);
    expect((await otherStorage.loadRound('round')).pendingOps).toEqual([OP]);
  });
});

test.each([
  ['deletes the oldest round', {}, EMPTY_RECORD],
  ['keeps a round with a queued op', { addedOps: [OP] }, RECORD],
  ['keeps a round with a notice', { addedNotices: [NOTICE] }, RECORD],
])('pruning %s', async (_title, update, expectedRecord) => {
  const storage = new RoundStorage(database);
  await storage.saveUpdate('oldest', { record: RECORD, ...update }, 0);
  for (const time of createRange(1, MAX_STORED_ROUNDS))
    await storage.saveUpdate(String(time), { record: RECORD }, time);
  await storage.pruneRounds();
  expect((await storage.loadRound('oldest')).record).toEqual(expectedRecord);
  expect((await storage.loadRound('1')).record).toEqual(RECORD);
});

test('the query cache evicts its oldest answer', async () => {
  const keys = (await overfillQueryCache()).map((query) => query.key);
  expect(keys).toHaveLength(MAX_CACHED_QUERIES);
  expect(keys).not.toContain('0');
});

describe('queued course edits', () => {
  async function createQueue(sendEdit, onRefused = jest.fn()) {
    const queue = new CourseEditQueue(database, sendEdit, onRefused);
    await queue.addEdit(FIRST_EDIT);
    await queue.addEdit(SECOND_EDIT);
    return queue;
  }

  test('survive a failed request, a full query cache and a restart', async () => {
    const queue = await createQueue(jest.fn().mockRejectedValue(new NetworkError()));
    await expect(queue.sendEdits()).rejects.toThrow(NetworkError);
    await overfillQueryCache();
    const sendEdit = jest.fn().mockResolvedValue();
    await new CourseEditQueue(database, sendEdit, jest.fn()).sendEdits();
    expect(sendEdit.mock.calls).toEqual([[FIRST_EDIT], [SECOND_EDIT]]);
  });

  test('are sent once by overlapping calls', async () => {
    const sendEdit = jest.fn().mockResolvedValue();
    const queue = await createQueue(sendEdit);
    await Promise.all([queue.sendEdits(), queue.sendEdits()]);
    expect(sendEdit.mock.calls).toEqual([[FIRST_EDIT], [SECOND_EDIT]]);
  });

  test('continue after a refusal, which is reported', async () => {
    const refusal = new ApiError('invalid', 'Check the slope.');
    const sendEdit = jest.fn().mockRejectedValueOnce(refusal).mockResolvedValue();
    const onRefused = jest.fn();
    await (await createQueue(sendEdit, onRefused)).sendEdits();
    expect(onRefused.mock.calls).toEqual([[refusal]]);
    expect(sendEdit).toHaveBeenLastCalledWith(SECOND_EDIT);
  });
});
