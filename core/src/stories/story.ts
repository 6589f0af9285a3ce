import { getItem } from '../collections';
import type { MatchResult, RoundResult } from '../formats/result';
import type { Match } from '../rounds/match';
import type { PublicRound } from '../rounds/round';
import { writeMatchPlayStory } from './match-play-story';
import { createNarrator, type StoryText } from './narrator';
import { writeTotalsStory } from './totals-story';

export interface MatchStory extends StoryText {
  matchId: string;
}

function writeStoryText(round: PublicRound, match: Match, result: MatchResult): StoryText {
  const narrator = createNarrator(round, match.id);
  if (result.kind !== 'matchPlay') return writeTotalsStory(narrator, match, result);
  if (!('nassau' in match)) throw new Error(`Expected a match-play format, received ${match.format}`);
  return writeMatchPlayStory(narrator, match, result);
}

/** Writes the story of a final match from the card alone. The same card always gives the same text. */
export function writeMatchStory(round: PublicRound, match: Match, result: MatchResult): MatchStory {
  const { headline, paragraphs } = writeStoryText(round, match, result);
  return { matchId: match.id, headline, paragraphs: paragraphs.filter(Boolean) };
}

/** Writes the story of each final match. */
export function writeRoundStories(round: PublicRound, result: RoundResult): MatchStory[] {
  return result.matches.flatMap((matchResult, index) =>
    matchResult.isFinal ? writeMatchStory(round, getItem(round.matches, index), matchResult) : [],
  );
}
