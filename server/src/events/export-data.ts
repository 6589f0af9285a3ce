import type { Services } from '../services';

export async function exportEventData({ db }: Services, userId: string): Promise<Record<string, unknown>> {
  return {
    events: await db('event_members as members')
      .join('events', 'events.id', 'members.event_id')
      .leftJoin('event_teams as teams', 'teams.id', 'team_id')
      .where('user_id', userId)
      .select('events.id', 'settings', 'role', 'teams.name as team', 'tee_name as teeName')
      .select('handicap_index as fixedHandicapIndex', 'has_left as hasLeft'),
    eventJoinRequests: await db('event_join_requests')
      .where('user_id', userId)
      .select('event_id as eventId', 'status', 'created_at as createdAt'),
  };
}
