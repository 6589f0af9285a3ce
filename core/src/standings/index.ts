export type { Cup, CupTeam } from './cup';
export type { EventMatch, EventMatchSide, PlayState } from './event-match';
export { scoreEventRound, type EventRoundResult } from './round-result';
export * from './standings';
export type { ScheduledRound, StandingsEntry, StandingsRow } from './table';
export { describeEventPoints, formatEventPoints, type Tally } from './tally';
