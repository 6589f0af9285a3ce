import {
  BLANK_CELL,
  createCells,
  haveSameCard,
  mergeReadings,
  trimNineHoleCard,
  type CourseDetail,
  type PartialCard,
  type PartialTee,
  type ReadCell,
  type ReadTee,
  type ScorecardReading,
  type Tee,
} from '@golf/core';
import { listCellValues } from '../scorecards/grid';

/** Both rows keep 18 cells, so that switching to nine holes and back loses nothing. */
export interface CardDraft {
  holeCount: number;
  pars: ReadCell[];
  holeHandicaps: ReadCell[];
}

export interface TeeDraft extends ReadTee {
  /** Set for a tee that the user saved before. */
  id?: string;
}

export interface CourseDraft {
  card: CardDraft;
  tees: TeeDraft[];
}

export const BLANK_TEE: TeeDraft = { name: '', rating: BLANK_CELL, slope: BLANK_CELL };

function toReadTee({ name, rating, slope }: PartialTee): ReadTee {
  return { name, rating: { value: rating, isDoubtful: false }, slope: { value: slope, isDoubtful: false } };
}

function toCardDraft({ pars, holeHandicaps }: PartialCard): CardDraft {
  return { holeCount: pars.length === 9 ? 9 : 18, pars: createCells(pars), holeHandicaps: createCells(holeHandicaps) };
}

export function toPartialCard({ holeCount, pars, holeHandicaps }: CardDraft): PartialCard {
  return {
    pars: listCellValues(pars).slice(0, holeCount),
    holeHandicaps: listCellValues(holeHandicaps).slice(0, holeCount),
  };
}

/** Drafts new tees from the photos' `readings` and from all that is known of `course`. */
export function createNewTeesDraft(course: CourseDetail | undefined, readings: ScorecardReading[]): CourseDraft {
  const tees = course?.unfinishedTees ?? [];
  const cardTee = [...tees, ...(course?.tees ?? [])].find((tee) => tee.pars.some((par) => par !== null));
  const knownCard = toCardDraft(cardTee ?? course?.knownCard ?? { pars: [], holeHandicaps: [] });
  // The form has one card, so a tee with another card is finished on its own.
  const knownTees = tees.filter((tee) => !cardTee || haveSameCard(tee, cardTee)).map(toReadTee);
  const merged = mergeReadings([...readings, { ...knownCard, tees: knownTees, players: [] }]);

  const card = {
    holeCount: readings.length > 0 ? 18 : knownCard.holeCount,
    pars: merged.pars,
    holeHandicaps: merged.holeHandicaps,
  };
  const holeCount = trimNineHoleCard(toPartialCard(card), merged.tees[0]?.rating.value ?? null).pars.length;
  return { card: { ...card, holeCount }, tees: merged.tees.length > 0 ? merged.tees : [BLANK_TEE] };
}

/** Drafts the user's tees that have the card of `editedTee`, so that one correction reaches all of them. */
export function createOwnTeesDraft(course: CourseDetail, editedTee: Tee): CourseDraft {
  const tees = course.tees.filter((tee) => course.ownTeeIds.includes(tee.id) && haveSameCard(tee, editedTee));
  return { card: toCardDraft(editedTee), tees: tees.map((tee) => ({ ...toReadTee(tee), id: tee.id })) };
}
