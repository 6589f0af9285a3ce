import type { Round } from '@golf/core';
import type { Knex } from 'knex';
import type { RoundChange } from '../feature';

function serializeGuests(round: Round | undefined): string {
  const guests = round?.players.flatMap(({ guestId, name, handicapIndex }) =>
    guestId === null ? [] : { id: guestId, name, handicapIndex, date: round.date },
  );
  return JSON.stringify(guests ?? []);
}

/** Keeps `guest_rounds` equal to the round's guests. A guest takes the name and index of their latest round. */
export async function updateGuestRounds(trx: Knex.Transaction, { roundId, before, after }: RoundChange): Promise<void> {
  const guests = serializeGuests(after?.round);
  if (guests === serializeGuests(before?.round)) return;

  await trx('guest_rounds').where('round_id', roundId).delete();
  await trx.raw(
    `with players as (
       select * from json_to_recordset(:guests) as input (id uuid, name text, "handicapIndex" float8, date date)
     ), inserted as (
       insert into guest_rounds (guest_id, round_id, round_date)
       select id, :roundId, date from players join guests using (id)
     )
     update guests set name = players.name, handicap_index = "handicapIndex" from players
     where guests.id = players.id
       and (guests.name, handicap_index) <> (players.name, "handicapIndex")
       and not exists (select from guest_rounds where guest_id = guests.id and round_date > players.date)`,
    { roundId, guests },
  );
}

/** Lists newest first. */
export async function listGuestRoundIds(db: Knex, guestId: string): Promise<string[]> {
  return db('guest_rounds')
    .join('rounds', 'rounds.id', 'round_id')
    .where('guest_id', guestId)
    .orderByRaw('round_date desc, sequence desc')
    .pluck('round_id');
}
