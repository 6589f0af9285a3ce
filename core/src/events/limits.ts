import { LIMITS } from '../limits';

/** Size limits of an event, shared by forms and the server. */
export const EVENT_LIMITS = {
  /** Every current member must fit into one round. */
  members: LIMITS.playersPerRound,
  /** Includes former members, who load with every read. */
  membersEver: 500,
  teams: 24,
  rounds: 60,
  points: 1000,
  eventsPerOwner: 100,
} as const;
