/** Entries are stored as arrays. A long rivalry reads thousands, and field names would be two thirds of their JSON. */
import type { MatchEntry, RoundEntry } from '@golf/core';

type PackedMatch = [
  index: number,
  format: MatchEntry['format'],
  scoring: MatchEntry['scoring'],
  team: number,
  outcome: number,
  pointShare: number,
  rank: number,
  total: number | null,
  holesWon: number | null,
  marginText: string | null,
];

export type PackedEntry = [holeCount: number, gross: number, net: number, birdieCount: number, matches: PackedMatch[]];

function packMatch(match: MatchEntry): PackedMatch {
  const { index, format, scoring, team, outcome, pointShare, rank, total, holesWon = null, marginText = null } = match;
  return [index, format, scoring, team, outcome, pointShare, rank, total, holesWon, marginText];
}

function unpackMatch(packedMatch: PackedMatch): MatchEntry {
  const [index, format, scoring, team, outcome, pointShare, rank, total, holesWon, marginText] = packedMatch;
  return {
    index,
    format,
    scoring,
    team,
    outcome,
    pointShare,
    rank,
    total,
    holesWon: holesWon ?? undefined,
    marginText: marginText ?? undefined,
  };
}

export function packEntry({ card, matches }: RoundEntry): PackedEntry {
  return [card.holeCount, card.gross, card.net, card.birdieCount, matches.map(packMatch)];
}

export function unpackEntry([holeCount, gross, net, birdieCount, matches]: PackedEntry): RoundEntry {
  return { card: { holeCount, gross, net, birdieCount }, matches: matches.map(unpackMatch) };
}
