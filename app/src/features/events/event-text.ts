import { createPlannedMatch, getItem, getMatchTitle, type EventType, type RoundPlan } from '@golf/core';
import { formatDate } from '../../ui/format-date';

export const EVENT_TYPE_NAMES: Record<EventType, string> = { trip: 'Trip', season: 'Season' };

export function formatDateRange(firstDate: string | null | undefined, lastDate: string | null | undefined): string {
  if (!firstDate || !lastDate) return 'No dates yet';
  return firstDate === lastDate ? formatDate(firstDate) : `${formatDate(firstDate)} – ${formatDate(lastDate)}`;
}

/** Returns "Best-ball" or "Scramble Nassau". */
export function getGameName(plan: RoundPlan): string {
  return getMatchTitle(createPlannedMatch(plan, { id: plan.id, format: plan.format, sides: [[], []] }));
}

export function describeHoles({ holes }: RoundPlan): string {
  const startHole = getItem(holes, 0);
  return startHole === 1 ? `${holes.length} holes` : `${holes.length} holes from hole ${startHole}`;
}
