import type { Round, RoundListFilter, RoundListItem, RoundListPage } from '@golf/core';
import type { Knex } from 'knex';
import { createRoundNotFoundError } from './storage';

const PAGE_SIZE = 30;

/** Returns the sorted ids of the round's owner and account players. */
export function listMemberIds(round: Round): string[] {
  const userIds = [round.ownerId, ...round.players.map((player) => player.userId)];
  return [...new Set(userIds.filter((userId) => userId !== null))].sort();
}

export async function saveMembers(trx: Knex.Transaction, round: Round): Promise<void> {
  const userIds = listMemberIds(round);
  await trx('round_members').where('round_id', round.id).whereNotIn('user_id', userIds).delete();
  await trx.raw(
    `insert into round_members (round_id, user_id, round_date, round_sequence)
     select rounds.id, users.id, :date, sequence
     from rounds, users where rounds.id = :roundId and users.id = any(:userIds)
     on conflict (round_id, user_id) do update set round_date = excluded.round_date`,
    { roundId: round.id, userIds, date: round.date },
  );
}

export async function setRoundHidden(db: Knex, roundId: string, userId: string, isHidden: boolean): Promise<void> {
  const updatedCount = await db('round_members')
    .where({ round_id: roundId, user_id: userId })
    .update({ is_hidden: isHidden });
  if (updatedCount === 0) throw createRoundNotFoundError();
}

/** Lists newest first. A cursor is `{date}_{sequence}` of the last row of the previous page. */
export async function listRounds(
  db: Knex,
  userId: string,
  filter: RoundListFilter,
  cursor: string | undefined,
): Promise<RoundListPage> {
  const query = db('round_members')
    .join('rounds', 'rounds.id', 'round_id')
    .where({ user_id: userId, is_hidden: filter === 'hidden' })
    .orderByRaw('round_date desc, round_sequence desc')
    .limit(PAGE_SIZE + 1);
  if (cursor) query.whereRaw('(round_date, round_sequence) < (?, ?)', cursor.split('_'));

  const rows = await query.select<(RoundListItem & { sequence: string })[]>('summary', 'version', 'sequence');
  const lastRow = rows.length > PAGE_SIZE ? rows[PAGE_SIZE - 1] : undefined;
  return {
    items: rows.slice(0, PAGE_SIZE).map(({ summary, version }) => ({ summary, version })),
    nextCursor: lastRow ? `${lastRow.summary.date}_${lastRow.sequence}` : null,
  };
}
