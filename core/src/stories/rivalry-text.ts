import { getItem } from '../collections';
import type { MatchResult } from '../formats/result';
import { countOutcomes, getStreakLength, type WinRecord } from '../rivalries/meetings';
import { findPersonId, isCountedResult } from '../rivalries/round-entry';
import { getPlayer, type Round } from '../rounds/round';
import { joinSentences } from './narrator';
import { createPhrasePicker, spellNumber, spellOrdinal, type PhrasePicker } from './phrasing';
import { getShortName } from './short-name';

const NOTABLE_STREAK_LENGTH = 2;

interface StoryRival {
  personId: string;
  name: string;
}

type StoryRivals = [first: StoryRival, second: StoryRival];

/** Returns the two people whose rivalry a story mentions: the first known player of each of the top two sides. */
export function findStoryRivals(round: Round, result: MatchResult): StoryRivals | null {
  if (!isCountedResult(result)) return null;
  const teams = 'standings' in result ? result.standings.map((standing) => standing.playerIds) : result.match.sides;
  const [first, second] = teams.slice(0, 2).map(
    (playerIds) =>
      playerIds.flatMap((playerId) => {
        const personId = findPersonId(getPlayer(round, playerId));
        return personId === null ? [] : { personId, name: getShortName(round, playerId) };
      })[0],
  );
  return first && second ? [first, second] : null;
}

/** Returns "3–1" or "3–1, with two halved", larger figure first. */
function formatSeriesScore({ won, lost, halved }: WinRecord): string {
  return `${Math.max(won, lost)}–${Math.min(won, lost)}${halved > 0 ? `, with ${spellNumber(halved)} halved` : ''}`;
}

function describeHalf(firstName: string, secondName: string, outcomes: readonly number[]): string {
  const record = countOutcomes(outcomes);
  if (outcomes.length === 1)
    return `It was the first meeting of ${firstName} and ${secondName}, and it calls for a second.`;
  if (record.halved === outcomes.length) {
    return `After ${spellNumber(outcomes.length)} meetings, neither ${firstName} nor ${secondName} had beaten the other.`;
  }
  const score = formatSeriesScore(record);
  if (record.won === record.lost) return `That left ${firstName} and ${secondName} level at ${score}.`;
  const [leader, trailer] = record.won > record.lost ? [firstName, secondName] : [secondName, firstName];
  return `That kept ${leader} ahead of ${trailer} in their rivalry, ${score}.`;
}

/** `outcomes` are the winner's. */
function describeStreak(winner: string, loser: string, outcomes: readonly number[]): string | null {
  const earlierOutcomes = outcomes.slice(0, -1);
  if (!earlierOutcomes.includes(1))
    return `It was a first win for ${winner}, at the ${spellOrdinal(outcomes.length)} attempt.`;
  const streakLength = getStreakLength(outcomes);
  if (streakLength === outcomes.length) return null;
  if (streakLength >= NOTABLE_STREAK_LENGTH) return `That was ${spellNumber(streakLength)} wins running for ${winner}.`;
  const endedLength = getStreakLength(earlierOutcomes);
  const hasEndedStreak = endedLength >= NOTABLE_STREAK_LENGTH && getItem(outcomes, outcomes.length - 2) < 0;
  return hasEndedStreak ? `It ended a run of ${spellNumber(endedLength)} wins for ${loser}.` : null;
}

/** `outcomes` are the winner's. */
function describeWin(pickPhrase: PhrasePicker, winner: string, loser: string, outcomes: readonly number[]): string {
  if (outcomes.length === 1) {
    return pickPhrase(
      `It was the first meeting of ${winner} and ${loser}, and the bragging rights start with ${winner}.`,
      `Every rivalry starts somewhere, and this one starts ${winner} 1, ${loser} 0.`,
    );
  }
  const record = countOutcomes(outcomes);
  const score = formatSeriesScore(record);
  const balance = record.won - record.lost;
  let standing = `${winner} moved further ahead of ${loser} in their rivalry, ${score}.`;
  if (balance < 0) standing = `${loser} stayed ahead of ${winner} in their rivalry, but the gap closed to ${score}.`;
  else if (balance === 0) standing = `The win pulled ${winner} level with ${loser} at ${score}.`;
  else if (balance === 1) standing = `The win put ${winner} ahead of ${loser} in their rivalry, ${score}.`;
  return joinSentences([standing, describeStreak(winner, loser, outcomes)]);
}

/** Tells what a match did to a rivalry. `outcomes` are the first rival's, oldest first, and end with that match. */
export function describeRivalryEffect(
  matchId: string,
  [first, second]: StoryRivals,
  outcomes: readonly number[],
): string {
  const lastOutcome = getItem(outcomes, outcomes.length - 1);
  if (lastOutcome === 0) return describeHalf(first.name, second.name, outcomes);
  const [winner, loser] = lastOutcome > 0 ? [first, second] : [second, first];
  const winnerOutcomes = outcomes.map((outcome) => outcome * lastOutcome);
  return describeWin(createPhrasePicker(matchId), winner.name, loser.name, winnerOutcomes);
}
