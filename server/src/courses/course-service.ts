import {
  createRange,
  fillCardGaps,
  holeHandicapSchema,
  parSchema,
  ratingSchema,
  slopeSchema,
  sumNumbers,
  teeNameSchema,
  trimNineHoleCard,
  type PartialCard,
} from '@golf/core';
import { addMinutes } from 'date-fns/addMinutes';
import { z } from 'zod';
import { OutboundRequestError, sendOutboundRequest } from '../http/outbound-request';
import type { Services } from '../services';
import { getCatalogTeeName, saveCatalogTees } from './catalog';
import type { CourseTee } from './queries';

const REQUEST_TIMEOUT_MS = 4000;
const RETRY_DELAY_MINUTES = 5;

/** Any field can be null, and an illegal value counts as unknown. */
const serviceTeeSchema = z.object({
  tee_name: teeNameSchema.nullable().catch(null),
  gender: z.string().catch(''),
  course_rating: ratingSchema.nullable().catch(null),
  slope: slopeSchema.nullable().catch(null),
  par: z.int().positive().nullable().catch(null),
});
const serviceHoleSchema = z.object({
  number: z.int().nullable().catch(null),
  par: parSchema.nullable().catch(null),
  handicap_index: holeHandicapSchema.nullable().catch(null),
});
const serviceCourseSchema = z.object({
  tees: z.array(serviceTeeSchema.nullable()).nullish(),
  holes_data: z.array(serviceHoleSchema.nullable()).nullish(),
});

type ServiceTee = z.infer<typeof serviceTeeSchema>;
type ServiceCourse = z.infer<typeof serviceCourseSchema>;

/** Resolves with an empty course on 404. Rejects on any other error status, a timeout or a malformed body. */
async function fetchServiceCourse(serviceUrl: string, key: string | undefined, id: string): Promise<ServiceCourse> {
  const url = new URL(`/api/v1/courses/${id}`, serviceUrl).href;
  try {
    const response = await sendOutboundRequest(
      url,
      { headers: key ? { authorization: `Bearer ${key}` } : {} },
      REQUEST_TIMEOUT_MS,
    );
    return serviceCourseSchema.parse(await response.json());
  } catch (error) {
    if (error instanceof OutboundRequestError && error.status === 404) return {};
    throw error;
  }
}

function toCard(course: ServiceCourse): PartialCard {
  const holes = createRange(1, 18).map((number) => course.holes_data?.find((hole) => hole?.number === number));
  return {
    pars: holes.map((hole) => hole?.par ?? null),
    holeHandicaps: holes.map((hole) => hole?.handicap_index ?? null),
  };
}

/** The service has one card a course. A tee whose own par differs from that card's total has unknown pars. */
function getTeeCard(tee: ServiceTee, card: PartialCard): PartialCard {
  const { pars } = trimNineHoleCard(card, tee.course_rating);
  const knownPars = pars.filter((par) => par !== null);
  const hasOtherPars = tee.par !== null && knownPars.length === pars.length && sumNumbers(knownPars) !== tee.par;
  return hasOtherPars ? { ...card, pars: card.pars.map(() => null) } : card;
}

function toTees(courseId: string, course: ServiceCourse, card: PartialCard): Omit<CourseTee, 'id'>[] {
  return (course.tees ?? []).flatMap((tee) => {
    if (!tee?.tee_name) return [];
    const name = getCatalogTeeName(tee.tee_name, tee.gender);
    return { courseId, name, rating: tee.course_rating, slope: tee.slope, ...getTeeCard(tee, card) };
  });
}

/** Fetches and stores a directory course's tees once. After a failure, a later call tries again. */
export async function fetchTeesIfDue({ db, clock, logger, settings }: Services, courseId: string): Promise<void> {
  const { COURSE_SERVICE_URL, COURSE_SERVICE_KEY } = settings;
  if (!COURSE_SERVICE_URL) return;
  const storedCard = await db('courses')
    .where('id', courseId)
    .whereNotNull('directory_updated_at')
    .where('tee_lookup_due_at', '<=', clock.now())
    .first<PartialCard | undefined>('pars', 'hole_handicaps as holeHandicaps');
  if (!storedCard) return;

  let course: ServiceCourse;
  try {
    course = await fetchServiceCourse(COURSE_SERVICE_URL, COURSE_SERVICE_KEY, courseId);
  } catch (error) {
    logger.warn({ err: error, courseId }, 'Course service request failed');
    const retryAt = addMinutes(clock.now(), RETRY_DELAY_MINUTES);
    await db('courses').where('id', courseId).update({ tee_lookup_due_at: retryAt });
    return;
  }

  const card = fillCardGaps(toCard(course), storedCard);
  await db.transaction(async (trx) => {
    await trx('courses')
      .where('id', courseId)
      .update({ pars: card.pars, hole_handicaps: card.holeHandicaps, tee_lookup_due_at: null });
    await saveCatalogTees(trx, toTees(courseId, course, card));
  });
}
