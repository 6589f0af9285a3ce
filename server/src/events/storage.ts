import { ApiError, type EventSettings, type GolfEvent } from '@golf/core';
import type { Knex } from 'knex';
import { queryRows } from '../database/query';

type EventRow = Omit<GolfEvent, keyof EventSettings> & { settings: EventSettings };

/** A started round's plan without its tees, groups and matchups, which make up most of a long season's data. */
const PLAN_OUTLINE = `
  case when round_status is null then plan
  else plan - array['tees', 'groups', 'matchups'] || '{"tees": [], "groups": [], "matchups": []}' end`;

/** `planSql` is the expression for a round's plan. */
function createEventSql(planSql: string): string {
  return `
  select id, version, settings, settings_revision as "settingsRevision",
    (select code from follow_codes
     where target_id = events.id and target_type = 'event' and (expires_at is null or expires_at > :now)
    ) as "followCode",
    to_json(array(
      select json_build_object(
        'id', members.id,
        'name', coalesce(users.display_name, members.name),
        'handicapIndex', coalesce(members.handicap_index, users.handicap_index, 0),
        'hasFixedHandicap', members.handicap_index is not null,
        'userId', user_id, 'guestId', guest_id, 'role', role,
        'teamId', team_id, 'teeName', tee_name, 'hasLeft', has_left, 'mergedIntoId', merged_into_id)
      from event_members members left join users on users.id = user_id
      where event_id = events.id order by members.sequence
    )) as members,
    to_json(array(
      select json_build_object('id', id, 'name', name, 'color', color)
      from event_teams where event_id = events.id order by sequence
    )) as teams,
    to_json(array(
      select ${planSql} || jsonb_build_object(
        'id', plans.id, 'revision', revision, 'date', date, 'isSkipped', is_skipped,
        'roundId', round_id, 'roundStatus', round_status)
      from event_rounds plans
      where plans.event_id = events.id and not is_removed
      order by date, plan ->> 'firstTeeTime', plans.sequence
    )) as rounds
  from events where id = :eventId`;
}

export function createEventNotFoundError(): ApiError {
  return new ApiError('notFound', 'We couldn’t find that event. It may have been deleted.');
}

async function selectEvent(db: Knex, eventId: string, now: Date, planSql: string): Promise<GolfEvent | null> {
  const [row] = await queryRows<EventRow>(db, createEventSql(planSql), { eventId, now });
  if (!row) return null;
  const { settings, ...event } = row;
  return { ...settings, ...event };
}

/** Loads the whole event with one query. `now` decides whether its follow code has expired. */
export function findEvent(db: Knex, eventId: string, now: Date): Promise<GolfEvent | null> {
  return selectEvent(db, eventId, now, 'plan');
}

/** Like `findEvent`, with empty `tees`, `groups` and `matchups` in the plans of started rounds. */
export function findEventOutline(db: Knex, eventId: string, now: Date): Promise<GolfEvent | null> {
  return selectEvent(db, eventId, now, PLAN_OUTLINE);
}

/** Like `findEvent`, and throws `notFound`. */
export async function getEvent(db: Knex, eventId: string, now: Date): Promise<GolfEvent> {
  const event = await findEvent(db, eventId, now);
  if (!event) throw createEventNotFoundError();
  return event;
}

/** Like `getEvent`, and holds the event's row lock until `trx` ends. Lock any rounds before their event. */
export async function lockEvent(trx: Knex, eventId: string, now: Date): Promise<GolfEvent> {
  await trx('events').where('id', eventId).forNoKeyUpdate().first('id');
  return getEvent(trx, eventId, now);
}

export function listStartedRoundIds(event: GolfEvent): string[] {
  return event.rounds.filter((plan) => plan.roundStatus !== null).map((plan) => plan.roundId);
}
