import { requireDefined, type EventList, type EventSummary, type FriendEventSummary } from '@golf/core';
import type { Knex } from 'knex';
import { queryRows } from '../database/query';
import { listFriendIds } from '../friends/round-access';

const SELECT_SUMMARIES = `
  select id, version, settings ->> 'name' as name, settings ->> 'type' as type,
    settings ->> 'scoringMode' as "scoringMode", finished_at is not null as "isFinished", people.*, schedule.*
  from events,
    lateral (
      select count(*)::int as "memberCount", max(display_name) filter (where role = 'owner') as "ownerName"
      from event_members left join users on users.id = user_id and role = 'owner'
      where event_id = events.id and not has_left
    ) people,
    lateral (
      select count(*)::int as "roundCount", min(date) as "firstDate", max(date) as "lastDate",
        count(*) filter (where round_status = 'final')::int as "finalRoundCount",
        count(*) filter (where round_status = 'live')::int as "liveRoundCount"
      from event_rounds plans
      where plans.event_id = events.id and not is_removed and not is_skipped
    ) schedule
  where id = any(:eventIds)
  order by coalesce("lastDate", created_at::date) desc, id`;

function listSummaries(db: Knex, eventIds: string[]): Promise<EventSummary[]> {
  return queryRows<EventSummary>(db, SELECT_SUMMARIES, { eventIds });
}

export async function getEventSummary(db: Knex, eventId: string): Promise<EventSummary> {
  return requireDefined((await listSummaries(db, [eventId]))[0], 'the summary of eventId');
}

async function listFriendEvents(db: Knex, userId: string, joinedIds: string[]): Promise<FriendEventSummary[]> {
  const rows = await queryRows<Pick<FriendEventSummary, 'id' | 'requestStatus'>>(
    db,
    `select distinct events.id, requests.status as "requestStatus"
     from event_members members
     join events on events.id = members.event_id and finished_at is null
     left join event_join_requests requests on requests.event_id = events.id and requests.user_id = :userId
     where members.user_id = any(:friendIds) and role <> 'player' and events.id <> all(:joinedIds)`,
    { userId, joinedIds, friendIds: await listFriendIds(db, userId) },
  );
  const statusByEventId = new Map(rows.map(({ id, requestStatus }) => [id, requestStatus]));
  const summaries = await listSummaries(db, [...statusByEventId.keys()]);
  return summaries.map((summary) => ({ ...summary, requestStatus: statusByEventId.get(summary.id) ?? null }));
}

export async function listEvents(db: Knex, userId: string): Promise<EventList> {
  const joinedIds = await db('event_members').where({ user_id: userId, has_left: false }).pluck<string[]>('event_id');
  return { events: await listSummaries(db, joinedIds), friendEvents: await listFriendEvents(db, userId, joinedIds) };
}
