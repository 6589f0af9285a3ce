import { scoreRound, writeRoundStories, type MatchStory, type Round } from '@golf/core';
import type { Knex } from 'knex';
import type { RoundChange, ScoredRound } from '../feature';
import { addJob } from '../jobs/add-job';
import type { Services } from '../services';

export const WRITE_STORIES_JOB = 'writeStories';

export interface VersionedRound {
  round: Round;
  version: number;
}

/** Returns the stories of the round's `version`. It writes them when no job has yet, so readers never wait for one. */
export async function ensureStories(
  { db, clock }: Services,
  { round, version }: VersionedRound,
): Promise<MatchStory[]> {
  const row = await db('round_stories')
    .where({ round_id: round.id, round_version: version })
    .first<{ stories: MatchStory[] | null } | undefined>('stories');
  if (row?.stories) return row.stories;

  const stories = writeRoundStories(round, scoreRound(round));
  await db('round_stories')
    .where('round_id', round.id)
    .where('round_version', '<=', version)
    .update({ round_version: version, stories: JSON.stringify(stories), generated_at: clock.now() });
  return stories;
}

/** Identifies the final results and the names in them. It is empty when no match is final. */
function getResultsKey(scoredRound: ScoredRound | null): string {
  const finalResults = scoredRound?.result.matches.filter((result) => result.isFinal) ?? [];
  if (!scoredRound || finalResults.length === 0) return '';
  return JSON.stringify([
    finalResults.map(({ match, headline }) => [match.id, headline]),
    scoredRound.round.players.map((player) => player.name),
  ]);
}

/**
 * Discards the round's stories and queues their rewrite when a result or a name changes, or a final round is edited.
 * Scores entered for a live round's other games queue nothing; `ensureStories` picks those up by version.
 */
export async function invalidateStories(
  { clock }: Services,
  trx: Knex.Transaction,
  { roundId, version, before, after }: RoundChange,
): Promise<void> {
  if (!after) {
    await trx('round_stories').where('round_id', roundId).delete();
    return;
  }
  if (after.result.status !== 'final' && getResultsKey(before) === getResultsKey(after)) return;

  await trx.raw(
    `insert into round_stories (round_id, first_final_at, is_covered_by_event, round_version)
     values (:roundId, :now, :isEventRound, :version)
     on conflict (round_id) do update
     set is_covered_by_event = round_stories.is_covered_by_event or excluded.is_covered_by_event,
       round_version = excluded.round_version, stories = null, generated_at = null`,
    { roundId, version, now: clock.now(), isEventRound: after.round.eventId !== null },
  );
  await addJob(trx, WRITE_STORIES_JOB, { id: roundId }, { key: roundId });
}
