import type { MatchResult, RoundResult } from '../formats/result';
import type { PublicRound } from '../rounds/round';
import { writeMatchPlayStory } from './match-play-story';
import { createNarrator, type StoryText } from './narrator';
import { writeTotalsStory } from './totals-story';

export interface MatchStory extends StoryText {
  matchId: string;
}

/** Writes the story of a final match from the card alone. The same card always gives the same text. */
export function writeMatchStory(round: PublicRound, result: MatchResult): MatchStory {
  const narrator = createNarrator(round, result.match.id);
  const { headline, paragraphs } =
    result.kind === 'matchPlay' ? writeMatchPlayStory(narrator, result) : writeTotalsStory(narrator, result);
  return { matchId: result.match.id, headline, paragraphs: paragraphs.filter(Boolean) };
}

/** Writes the story of each final match. */
export function writeRoundStories(round: PublicRound, { matches }: RoundResult): MatchStory[] {
  return matches.filter((result) => result.isFinal).map((result) => writeMatchStory(round, result));
}
