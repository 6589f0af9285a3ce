import { findLopsidedRun, suggestStrokes, summarizeRivalry } from '@golf/core';
import type { RivalryReply, Round } from '@golf/core';
import type { Knex } from 'knex';
import { listSharedRounds } from './entries';

async function readRivalry(trx: Knex.Transaction, userId: string, opponentId: string): Promise<RivalryReply> {
  const [sharedRounds = []] = await listSharedRounds(trx, [[userId, opponentId]]);
  const rivalry = summarizeRivalry(sharedRounds);
  const run = findLopsidedRun(rivalry.recentMeetings);
  if (run.length === 0) return { ...rivalry, suggestion: null };

  const roundIds = run.map((meeting) => meeting.roundId);
  const rounds = await trx('rounds').whereIn('id', roundIds).pluck<Round[]>('state');
  const roundsById = new Map(rounds.map((round) => [round.id, round]));
  return { ...rivalry, suggestion: suggestStrokes(run, roundsById, userId, opponentId) };
}

/** Reads only rounds that `userId` played, so an unknown or foreign `opponentId` gives an empty rivalry. */
export function getRivalry(db: Knex, userId: string, opponentId: string): Promise<RivalryReply> {
  // One snapshot keeps the replayed rounds consistent with the entries.
  return db.transaction((trx) => readRivalry(trx, userId, opponentId), {
    isolationLevel: 'repeatable read',
    readOnly: true,
  });
}
