import { describeRivalryEffect, findStoryRivals, getItem, listSharedMatches } from '@golf/core';
import type { Knex } from 'knex';
import type { ScoredRound } from '../feature';
import { listSharedRounds, type PersonPair } from '../rivalries/entries';

/**
 * Returns what each match did to a rivalry, by match id. It depends on earlier rounds, so it is written for each
 * request: a stored copy would turn false when one of them is corrected or deleted.
 */
export async function writeRivalryParagraphs(db: Knex, { round, result }: ScoredRound): Promise<Map<string, string>> {
  const subjects = result.matches.flatMap((matchResult, matchIndex) => {
    const rivals = findStoryRivals(round, matchResult);
    if (!rivals) return [];
    const pair: PersonPair = [rivals[0].personId, rivals[1].personId];
    return { matchId: matchResult.match.id, matchIndex, rivals, pair };
  });
  const pairsByKey = new Map(subjects.map(({ pair }) => [pair.join(), pair]));
  const histories = await listSharedRounds(db, [...pairsByKey.values()]);
  const meetingsByKey = new Map(
    [...pairsByKey.keys()].map((key, pairIndex) => [key, listSharedMatches(getItem(histories, pairIndex)).meetings]),
  );

  const paragraphs = new Map<string, string>();
  for (const { matchId, matchIndex, rivals, pair } of subjects) {
    const meetings = meetingsByKey.get(pair.join()) ?? [];
    const index = meetings.findIndex((meeting) => meeting.roundId === round.id && meeting.matchIndex === matchIndex);
    const outcomes = meetings.slice(0, index + 1).map((meeting) => meeting.outcome);
    if (outcomes.length > 0) paragraphs.set(matchId, describeRivalryEffect(matchId, rivals, outcomes));
  }
  return paragraphs;
}
