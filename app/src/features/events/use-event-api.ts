import type {
  EventDetail,
  EventSettings,
  EventTeam,
  JoinDecision,
  MemberUpdate,
  NewMember,
  RoundPlan,
} from '@golf/core';
import { useAccount } from '../../account/context';
import { readJson } from '../../api/client';
import { getEventQueryKey } from './use-event';

/** Each call stores the server's answer in the cache before it resolves. */
interface EventApi {
  createEvent(settings: EventSettings): Promise<EventDetail>;
  saveSettings(settings: EventSettings, revision: number): Promise<EventDetail>;
  addMembers(members: NewMember[]): Promise<EventDetail>;
  updateMembers(updates: MemberUpdate[]): Promise<EventDetail>;
  saveTeam(team: EventTeam): Promise<EventDetail>;
  removeTeam(teamId: string): Promise<EventDetail>;
  savePlans(plans: RoundPlan[]): Promise<EventDetail>;
  removePlan(planId: string): Promise<EventDetail>;
  deleteRound(roundId: string): Promise<EventDetail>;
  decideRequest(requestId: string, status: JoinDecision): Promise<EventDetail>;
}

export function useEventApi(id: string): EventApi {
  const { api, queryClient } = useAccount();
  const routes = api.events[':id'];
  const queryKey = getEventQueryKey(id);
  const param = { id };

  const storeReply = async (request: Promise<{ json(): Promise<EventDetail> }>): Promise<EventDetail> => {
    try {
      const event = await readJson(request);
      queryClient.setQueryData<EventDetail>(queryKey, (cached) =>
        cached && cached.version > event.version ? cached : event,
      );
      return event;
    } catch (error) {
      // After a conflict, the next attempt must start from the other organizer's change.
      void queryClient.invalidateQueries({ queryKey });
      throw error;
    }
  };
  return {
    createEvent: (settings) => storeReply(api.events.$post({ json: { id, settings } })),
    saveSettings: (settings, revision) => storeReply(routes.settings.$put({ param, json: { settings, revision } })),
    addMembers: (members) => storeReply(routes.members.$post({ param, json: { members } })),
    updateMembers: (updates) => storeReply(routes.members.$put({ param, json: { updates } })),
    saveTeam: (team) => storeReply(routes.teams.$put({ param, json: team })),
    removeTeam: (itemId) => storeReply(routes.teams[':itemId'].$delete({ param: { id, itemId } })),
    savePlans: (plans) => storeReply(routes.plans.$put({ param, json: { plans } })),
    removePlan: (itemId) => storeReply(routes.plans[':itemId'].$delete({ param: { id, itemId } })),
    deleteRound: (itemId) => storeReply(routes.rounds[':itemId'].$delete({ param: { id, itemId } })),
    decideRequest: (itemId, status) =>
      storeReply(routes.requests[':itemId'].$put({ param: { id, itemId }, json: { status } })),
  };
}
