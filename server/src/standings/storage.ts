import { createStandings, type Standings } from '@golf/core';
import type { Knex } from 'knex';
import { queryRows } from '../database/query';
import { createEventNotFoundError, findEventOutline } from '../events/storage';
import type { Services } from '../services';
import { loadRoundResults, type LoadedRound } from './round-results';

/** Changes with any edit of the event, any write to one of its rounds, and any member's profile. */
const CURRENT_FINGERPRINT = `
  md5(json_build_array(
    events.version,
    array(select row(id, version) from rounds where event_id = events.id order by id),
    array(select row(users.id, display_name, users.handicap_index)
          from event_members join users on users.id = user_id
          where event_id = events.id order by users.id)
  )::text)`;

interface Rebuild {
  fingerprint: string;
  rounds: LoadedRound[];
  standings: Standings;
}

/** By event id and fingerprint. One score makes every viewer read at once, and they share one rebuild. */
const pendingRebuilds = new Map<string, Promise<Rebuild | null>>();

/** Reads one snapshot, so that the fingerprint describes exactly the data that was folded. */
function computeStandings({ db, clock }: Services, eventId: string): Promise<Rebuild | null> {
  return db.transaction(
    async (trx) => {
      const [row] = await queryRows<{ fingerprint: string }>(
        trx,
        `select ${CURRENT_FINGERPRINT} as fingerprint from events where id = :eventId`,
        { eventId },
      );
      const event = await findEventOutline(trx, eventId, clock.now());
      if (!row || !event) return null;
      const rounds = await loadRoundResults(trx, event);
      const scheduledRounds = rounds.map(({ label, roundId, result }) => ({ label, roundId, ...result }));
      return { fingerprint: row.fingerprint, rounds, standings: createStandings(event, scheduledRounds) };
    },
    { isolationLevel: 'repeatable read', readOnly: true },
  );
}

async function saveStandings(trx: Knex, eventId: string, { fingerprint, rounds, standings }: Rebuild): Promise<void> {
  // The key-share lock blocks only the event's deletion.
  if (!(await trx('events').where('id', eventId).forKeyShare().first('id'))) return;
  await trx('event_standings')
    .insert({
      event_id: eventId,
      fingerprint,
      leaderboard: JSON.stringify(standings.leaderboard),
      entries: JSON.stringify(standings.entries),
    })
    .onConflict('event_id')
    .merge();
  await trx('event_round_results')
    .where('event_id', eventId)
    .whereNotIn(
      'fingerprint',
      rounds.map((round) => round.fingerprint),
    )
    .delete();
  const newRows = rounds
    .filter((round) => !round.isCached)
    .map((round) => ({ event_id: eventId, fingerprint: round.fingerprint, result: JSON.stringify(round.result) }));
  if (newRows.length > 0) await trx('event_round_results').insert(newRows).onConflict().ignore();
}

/**
 * Readers do not wait for the save. Until it ends, they get the result from `pendingRebuilds`; if it fails, the next
 * read rebuilds.
 */
function startRebuild(services: Services, eventId: string, key: string): Promise<Rebuild | null> {
  const pendingRebuild = computeStandings(services, eventId);
  pendingRebuilds.set(key, pendingRebuild);
  pendingRebuild
    .then((rebuild) => rebuild && services.db.transaction((trx) => saveStandings(trx, eventId, rebuild)))
    .catch((error: unknown) => services.logger.warn({ err: error }, 'Standings were not stored'))
    .finally(() => pendingRebuilds.delete(key));
  return pendingRebuild;
}

/** Returns the stored standings, or rebuilds them when they are stale. Null when the event is gone. */
export async function findStandings(services: Services, eventId: string): Promise<Standings | null> {
  const [row] = await queryRows<{ fingerprint: string } & (Standings | { leaderboard: null; entries: null })>(
    services.db,
    `with inputs as materialized (select id, ${CURRENT_FINGERPRINT} as fingerprint from events where id = :eventId)
     select inputs.fingerprint, leaderboard, entries
     from inputs left join event_standings stored on event_id = inputs.id and stored.fingerprint = inputs.fingerprint`,
    { eventId },
  );
  if (!row) return null;
  if (row.leaderboard !== null) return { leaderboard: row.leaderboard, entries: row.entries };

  const key = `${eventId}:${row.fingerprint}`;
  const rebuild = await (pendingRebuilds.get(key) ?? startRebuild(services, eventId, key));
  return rebuild?.standings ?? null;
}

/** Like `findStandings`, and throws `notFound`. */
export async function getStandings(services: Services, eventId: string): Promise<Standings> {
  const standings = await findStandings(services, eventId);
  if (!standings) throw createEventNotFoundError();
  return standings;
}
