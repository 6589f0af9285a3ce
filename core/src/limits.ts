/** Size limits shared by forms and the server. docs/limits.md lists them. */
export const LIMITS = {
  freePlayersPerRound: 8,
  playersPerRound: 72,
  matchesPerRound: 100,
  teesPerCourse: 24,
  opsPerBatch: 500,
  nameLength: 40,
  titleLength: 120,
  stake: 1000,
} as const;

export const MAX_GROSS_SCORE = 15;
export const PLAYERS_PER_GROUP = 4;
