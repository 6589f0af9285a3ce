import { ApiError, EVENT_LIMITS, type EventTeam } from '@golf/core';
import { requirePlanningAccess, type EventChange } from './change-event';
import { listStartedRoundIds } from './storage';

export async function saveTeam(change: EventChange, team: EventTeam): Promise<void> {
  await requirePlanningAccess(change);
  const { trx, event } = change;
  const otherTeams = event.teams.filter(({ id }) => id !== team.id);
  if (otherTeams.length >= EVENT_LIMITS.teams)
    throw new ApiError('conflict', `An event has at most ${EVENT_LIMITS.teams} teams.`);
  if (otherTeams.some(({ name }) => name.toLowerCase() === team.name.toLowerCase()))
    throw new ApiError('conflict', 'Another team has that name.', 'name');
  const savedRows = await trx('event_teams')
    .insert({ ...team, event_id: event.id })
    .onConflict('id')
    .merge(['name', 'color'])
    .where('event_teams.event_id', event.id)
    .returning('id');
  if (savedRows.length === 0) throw new ApiError('conflict', 'That team belongs to another event.');
}

/** A team that has played keeps its points, so it cannot be removed while it has members. */
export async function removeTeam(change: EventChange, teamId: string): Promise<void> {
  await requirePlanningAccess(change);
  const { trx, event } = change;
  if (listStartedRoundIds(event).length > 0 && event.members.some((member) => member.teamId === teamId))
    throw new ApiError('conflict', 'Play has begun, so only a team without players can be removed.');
  await trx('event_teams').where({ id: teamId, event_id: event.id }).delete();
}
