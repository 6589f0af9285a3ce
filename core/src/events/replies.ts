import type { GolfEvent } from './event';
import type { JoinDecision } from './requests';
import type { EventSettings } from './settings';

export interface JoinRequest {
  id: string;
  name: string;
  username: string;
  handicapIndex: number;
}

/** An event as one of its members sees it. */
export interface EventDetail extends GolfEvent {
  /** False when no organizer has the paid tier, which makes the event read-only. */
  hasSubscription: boolean;
  /** Pending requests. Empty unless the member is an organizer. */
  joinRequests: JoinRequest[];
  /** Null unless the member is an organizer. */
  invitationToken: string | null;
}

/** A list row, and all that a friend or an invitee sees before joining. */
export interface EventSummary extends Pick<EventSettings, 'name' | 'type' | 'scoringMode'> {
  id: string;
  version: number;
  ownerName: string;
  memberCount: number;
  /** The counts leave out skipped rounds. */
  roundCount: number;
  finalRoundCount: number;
  liveRoundCount: number;
  firstDate: string | null;
  lastDate: string | null;
  isFinished: boolean;
}

export interface FriendEventSummary extends EventSummary {
  requestStatus: 'pending' | JoinDecision | null;
}

export interface EventList {
  events: EventSummary[];
  /** Unfinished events that a friend organizes and the user has not joined. */
  friendEvents: FriendEventSummary[];
}

export interface EventInvitation extends EventSummary {
  isJoined: boolean;
  /** The members without an account, one of whom may be the invitee. */
  guests: { id: string; name: string }[];
}
