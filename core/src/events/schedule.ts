import { createRange, getItem } from '../collections';
import type { Course } from '../courses/course';
import { addDaysToDate, DAY_MS } from '../dates';
import { createPlayingOrder } from '../rounds/round';
import type { GolfEvent } from './event';
import { getSideSize, hasSides, listEventFormats } from './event-formats';
import { normalizePlan, type IdFactory } from './plan-editing';
import type { PlannedRound, RoundPlan } from './planned-round';

const DAYS_PER_WEEK = 7;

type PlanCourse = Pick<Course, 'id' | 'name' | 'tees'>;
type CourseFields = Pick<RoundPlan, 'courseId' | 'courseName' | 'tees' | 'teeId' | 'holes'>;

/** The fields of a plan that say when, where and how it is played, as opposed to who plays. */
export type PlanDetails = Omit<RoundPlan, 'id' | 'revision' | keyof typeof EMPTY_LINEUP>;

const EMPTY_LINEUP = { absentMemberIds: [], substitutes: [], groups: [], matchups: [], isSkipped: false };

/** Keeps the tee name and the holes of `previous` where `course` has them. */
export function getCourseFields(course: PlanCourse, previous?: CourseFields): CourseFields {
  const teeName = previous?.tees.find((tee) => tee.id === previous.teeId)?.name;
  const tee = course.tees.find(({ name }) => name === teeName) ?? getItem(course.tees, 0);
  const allHoles = createPlayingOrder(tee.pars.length === 9 ? 9 : 18, 1);
  const holes = previous?.holes.every((hole) => allHoles.includes(hole)) ? previous.holes : allHoles;
  return { courseId: course.id, courseName: course.name, tees: course.tees, teeId: tee.id, holes };
}

export function createFirstPlanDetails(event: GolfEvent, course: PlanCourse, date: string): PlanDetails {
  return {
    ...getCourseFields(course),
    date,
    format: getItem(listEventFormats(event.scoringMode), 0),
    sideSize: 2,
    isNassau: false,
    handicapMode: null,
    allowancePct: null,
    firstTeeTime: null,
    teeIntervalMinutes: 10,
  };
}

/** Suggests the event's last round again, a day later on a trip and a week later in a season. */
export function suggestNextPlanDetails(event: GolfEvent): PlanDetails | null {
  const lastRound = event.rounds[event.rounds.length - 1];
  if (!lastRound) return null;
  return { ...lastRound, date: addDaysToDate(lastRound.date, event.type === 'season' ? DAYS_PER_WEEK : 1) };
}

export function listWeeklyDates(firstDate: string, weekCount: number): string[] {
  return createRange(0, weekCount - 1).map((weekIndex) => addDaysToDate(firstDate, weekIndex * DAYS_PER_WEEK));
}

/** Returns an unsaved plan for each of `planIds`, a week apart, with nobody in them yet. */
export function createWeeklyPlans(details: PlanDetails, planIds: string[]): RoundPlan[] {
  const dates = listWeeklyDates(details.date, planIds.length);
  return planIds.map((id, index) => ({ ...details, ...EMPTY_LINEUP, id, revision: 0, date: getItem(dates, index) }));
}

/** True when the matchups made for `plan` also suit `changedPlan`, as best-ball pairs suit alternate shot. */
export function canKeepMatchups(plan: RoundPlan, changedPlan: RoundPlan): boolean {
  if (!hasSides(changedPlan.format)) return true;
  return hasSides(plan.format) && getSideSize(plan) === getSideSize(changedPlan);
}

function changePlanDetails(plan: RoundPlan, changes: Partial<PlanDetails>, createId: IdFactory): RoundPlan {
  const changedPlan = { ...plan, ...changes };
  return canKeepMatchups(plan, changedPlan)
    ? normalizePlan(changedPlan, createId)
    : { ...changedPlan, groups: [], matchups: [] };
}

/** Applies `changes` to each of `plans`. A new date is the first plan's, and the others move by as many days. */
export function changePlanSeries(plans: RoundPlan[], changes: Partial<PlanDetails>, createId: IdFactory): RoundPlan[] {
  const firstDate = getItem(plans, 0).date;
  const dayCount = (Date.parse(changes.date ?? firstDate) - Date.parse(firstDate)) / DAY_MS;
  return plans.map((plan) =>
    changePlanDetails(plan, { ...changes, date: addDaysToDate(plan.date, dayCount) }, createId),
  );
}

/** Returns "Round 2" on a trip and "Week 2" in a season. */
export function getPlannedRoundTitle(event: Pick<GolfEvent, 'type' | 'rounds'>, planId: string): string {
  return `${event.type === 'season' ? 'Week' : 'Round'} ${event.rounds.findIndex(({ id }) => id === planId) + 1}`;
}

/** Returns the round to play next: today's or a later one, or else one that is still live. */
export function findNextRound(event: Pick<GolfEvent, 'rounds'>, today: string): PlannedRound | undefined {
  const openRounds = event.rounds.filter((plan) => !plan.isSkipped && plan.roundStatus !== 'final');
  return openRounds.find((plan) => plan.date >= today) ?? openRounds.find((plan) => plan.roundStatus !== null);
}
