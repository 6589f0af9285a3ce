import { createRoundEntries, type SharedRound } from '@golf/core';
import type { Knex } from 'knex';
import { prepareQuery, queryRows } from '../database/query';
import type { RoundChange, ScoredRound } from '../feature';
import { packEntry, unpackEntry, type PackedEntry } from './packed-entry';

export type PersonPair = [ownId: string, otherId: string];

interface SharedRoundRow extends Omit<SharedRound, 'own' | 'other'> {
  pairIndex: number;
  own: PackedEntry;
  other: PackedEntry;
}

const upsertEntries = prepareQuery(
  'upsertRivalryEntries',
  `insert into rivalry_entries (person_id, round_id, round_date, round_sequence, course_name, entry, teams, ranks)
   select person_id, rounds.id, round_date, rounds.sequence, course_name, entry, teams, ranks
   from rounds, json_populate_recordset(null::rivalry_entries, :rows)
   where rounds.id = :roundId
   on conflict (person_id, round_id) do update
   set round_date = excluded.round_date, course_name = excluded.course_name, entry = excluded.entry,
     teams = excluded.teams, ranks = excluded.ranks`,
);

/** Returns each person's row as JSON, by person id. */
function serializeRows(scoredRound: ScoredRound | null): Map<string, string> {
  const rows = new Map<string, string>();
  if (!scoredRound) return rows;
  const { round, result } = scoredRound;
  for (const [personId, entry] of createRoundEntries(round, result)) {
    const matchEntries = round.matches.map((_match, matchIndex) =>
      entry.matches.find(({ index }) => index === matchIndex),
    );
    const row = {
      person_id: personId,
      round_date: round.date,
      course_name: round.courseName,
      entry: packEntry(entry),
      teams: matchEntries.map((matchEntry) => matchEntry?.team ?? null),
      ranks: matchEntries.map((matchEntry) => matchEntry?.rank ?? null),
    };
    rows.set(personId, JSON.stringify(row));
  }
  return rows;
}

/** Rebuilds the round's entries from its card, and writes only those that differ. */
export async function saveRivalryEntries(
  trx: Knex.Transaction,
  { roundId, before, after }: RoundChange,
): Promise<void> {
  const previousRows = serializeRows(before);
  const rows = serializeRows(after);

  const removedIds = [...previousRows.keys()].filter((personId) => !rows.has(personId));
  if (removedIds.length > 0) {
    await trx('rivalry_entries').where('round_id', roundId).whereIn('person_id', removedIds).delete();
  }

  const changedRows = [...rows].filter(([personId, row]) => previousRows.get(personId) !== row).map(([, row]) => row);
  if (changedRows.length === 0) return;
  await upsertEntries(trx, { roundId, rows: `[${changedRows.join()}]` });
}

function toSharedRound({ roundId, date, courseName, own, other }: SharedRoundRow): SharedRound {
  return { roundId, date, courseName, own: unpackEntry(own), other: unpackEntry(other) };
}

/** Lists, for each of `pairs`, the rounds in which both people have an entry, oldest first. */
export async function listSharedRounds(db: Knex, pairs: readonly PersonPair[]): Promise<SharedRound[][]> {
  const rows = await queryRows<SharedRoundRow>(
    db,
    `select pair.number::integer - 1 as "pairIndex", own.round_id as "roundId", own.round_date as date,
       own.course_name as "courseName", own.entry as own, other.entry as other
     from unnest(cast(:ownIds as uuid[]), cast(:otherIds as uuid[])) with ordinality as pair (own_id, other_id, number)
     join rivalry_entries own on own.person_id = pair.own_id
     join rivalry_entries other on other.person_id = pair.other_id and other.round_id = own.round_id
     where pair.own_id <> pair.other_id
     order by own.round_date, own.round_sequence`,
    { ownIds: pairs.map(([ownId]) => ownId), otherIds: pairs.map(([, otherId]) => otherId) },
  );
  return pairs.map((_pair, pairIndex) => rows.filter((row) => row.pairIndex === pairIndex).map(toSharedRound));
}
