import type { WinRecord } from '@golf/core';
import type { Knex } from 'knex';
import { queryRows } from '../database/query';

/** Returns the `record` of every rivalry of `userId`, by the opponent's id, without reading the entries themselves. */
export async function getRecords(db: Knex, userId: string): Promise<Record<string, WinRecord>> {
  const rows = await queryRows<WinRecord & { opponentId: string }>(
    db,
    `select person_id as "opponentId",
       count(*) filter (where own_rank < other_rank)::integer as won,
       count(*) filter (where own_rank > other_rank)::integer as lost,
       count(*) filter (where own_rank = other_rank)::integer as halved
     from (
       select other.person_id, unnest(own.teams) as own_team, unnest(other.teams) as other_team,
         unnest(own.ranks) as own_rank, unnest(other.ranks) as other_rank
       from rivalry_entries own join rivalry_entries other using (round_id)
       where own.person_id = :userId and other.person_id <> :userId
     ) as shared_matches
     where own_team <> other_team
     group by person_id`,
    { userId },
  );
  return Object.fromEntries(rows.map(({ opponentId, ...record }) => [opponentId, record]));
}
