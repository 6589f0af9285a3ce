import { formatCount, hasFullCard, sumNumbers, type CourseDetail, type Tee } from '@golf/core';

const KM_PER_MILE = 1.609344;
const MILE_LOCALES = /-(US|GB)\b/;

export function describeTee({ rating, slope, pars }: Tee): string {
  return `${rating.toFixed(1)} / ${slope} · Par ${sumNumbers(pars)}`;
}

function describeLocation({ city, region }: CourseDetail): string {
  return [city, region].filter(Boolean).join(', ');
}

function describeCompleteness({ tees, knownCard }: CourseDetail): string {
  if (tees.length > 0) return formatCount(tees.length, 'tee');
  return hasFullCard(knownCard) ? 'Needs a rating' : 'Card to finish';
}

export function describeCourse(course: CourseDetail): string {
  const parts = [describeLocation(course), describeCompleteness(course), course.owner === 'friend' && 'From a friend'];
  return parts.filter(Boolean).join(' · ');
}

/** Uses miles where the device's region does, and kilometres elsewhere. */
export function formatDistance(distanceKm: number): string {
  const usesMiles = MILE_LOCALES.test(new Intl.DateTimeFormat().resolvedOptions().locale);
  const distance = usesMiles ? distanceKm / KM_PER_MILE : distanceKm;
  return `${distance.toFixed(distance < 10 ? 1 : 0)} ${usesMiles ? 'mi' : 'km'}`;
}
