import { createHash } from 'node:crypto';
import {
  createPlannedRoundSetup,
  createUnplayedRound,
  getPlannedRoundTitle,
  requireDefined,
  scoreEventRound,
} from '@golf/core';
import type { EventRoundResult, GolfEvent, PlannedRound, Round } from '@golf/core';
import type { Knex } from 'knex';

interface RoundSource {
  label: string;
  /** Null until the round is started. */
  roundId: string | null;
  /** Null for a started round whose plan was removed. */
  plan: PlannedRound | null;
  /** Identifies every input of the round's result. */
  fingerprint: string;
}

export interface LoadedRound extends RoundSource {
  result: EventRoundResult;
  isCached: boolean;
}

function hashJson(value: unknown): string {
  return createHash('sha256').update(JSON.stringify(value)).digest('base64url');
}

/** A started round keeps its own copy of names and handicaps, so only a planned round depends on the members' current ones. */
function listRoundSources(event: GolfEvent, versionsByRoundId: ReadonlyMap<string, number>): RoundSource[] {
  const memberLinks = event.members.map(({ id, userId, guestId, teamId }) => [id, userId, guestId, teamId]);
  const rulesHash = hashJson([event.settingsRevision, event.teams.map((team) => team.id), memberLinks]);
  const planningHash = hashJson([rulesHash, event.members]);
  const plansByRoundId = new Map(event.rounds.map((plan) => [plan.roundId, plan]));

  return [...new Set([...plansByRoundId.keys(), ...versionsByRoundId.keys()])].flatMap(
    (roundId, index): RoundSource[] => {
      const plan = plansByRoundId.get(roundId) ?? null;
      const label = plan ? getPlannedRoundTitle(event, plan.id) : `Extra round ${index - event.rounds.length + 1}`;
      const version = versionsByRoundId.get(roundId);
      if (version !== undefined) return [{ label, roundId, plan, fingerprint: `${roundId}:${version}:${rulesHash}` }];
      if (!plan || plan.isSkipped) return [];
      return [{ label, roundId: null, plan, fingerprint: hashJson([plan, planningHash]) }];
    },
  );
}

/** Returns the result of every started or planned round in order, scoring only those that are not cached. */
export async function loadRoundResults(trx: Knex, event: GolfEvent): Promise<LoadedRound[]> {
  const versionRows = await trx('rounds')
    .where('event_id', event.id)
    .orderBy('sequence')
    .select<{ id: string; version: number }[]>('id', 'version');
  const sources = listRoundSources(event, new Map(versionRows.map(({ id, version }) => [id, version])));

  const cachedRows = await trx('event_round_results')
    .where('event_id', event.id)
    .select<{ fingerprint: string; result: EventRoundResult }[]>('fingerprint', 'result');
  const cachedResults = new Map(cachedRows.map(({ fingerprint, result }) => [fingerprint, result]));

  const staleRoundIds = sources.flatMap(({ roundId, fingerprint }) =>
    cachedResults.has(fingerprint) ? [] : (roundId ?? []),
  );
  const staleRounds: Round[] = await trx('rounds').whereIn('id', staleRoundIds).pluck('state');

  const scoreSource = ({ roundId, plan }: RoundSource): EventRoundResult => {
    const round =
      staleRounds.find(({ id }) => id === roundId) ??
      createUnplayedRound(createPlannedRoundSetup(event, requireDefined(plan, 'the plan of an unstarted round')));
    return scoreEventRound(event, round);
  };
  return sources.map((source) => {
    const cachedResult = cachedResults.get(source.fingerprint);
    return { ...source, result: cachedResult ?? scoreSource(source), isCached: cachedResult !== undefined };
  });
}
