import { getItem } from '../collections';
import { COMEBACK_DEFICIT, type MatchPlayFacts } from './match-play-facts';

const MAX_MOMENT_COUNT = 5;
const ROUT_MOMENT_COUNT = 3;
const NOTABLE_WIN_COUNT = 3;
const NOTABLE_HALF_COUNT = 4;

/** Consecutive holes with the same outcome. */
interface HoleRun {
  startIndex: number;
  /** Exclusive. */
  endIndex: number;
  /** 1 when the protagonist won them, −1 when the opponent did, 0 when they were halved. */
  outcome: number;
}

type MomentRole = 'opening' | 'turningPoint' | 'goAhead' | 'opponentPeak' | 'rally' | 'streak' | 'halves';

export interface Moment extends HoleRun {
  role: MomentRole;
  /** True when the protagonist took the lead here and kept it. */
  isGoAhead: boolean;
}

function listHoleRuns({ leads }: MatchPlayFacts, holeCount: number): HoleRun[] {
  const runs: HoleRun[] = [];
  for (let holeIndex = 0; holeIndex < holeCount; holeIndex++) {
    const outcome = getItem(leads, holeIndex + 1) - getItem(leads, holeIndex);
    const lastRun = runs[runs.length - 1];
    if (lastRun?.outcome === outcome) lastRun.endIndex++;
    else runs.push({ startIndex: holeIndex, endIndex: holeIndex + 1, outcome });
  }
  return runs;
}

function isGoAheadRun({ leads }: MatchPlayFacts, run: HoleRun): boolean {
  return getItem(leads, run.startIndex) <= 0 && leads.slice(run.endIndex).every((lead) => lead > 0);
}

/**
 * A comeback turns where the protagonist last left the largest deficit. Any other win turns on the run that added
 * most to the win chance, among those after which the protagonist always led.
 */
function findTurningPoint(facts: MatchPlayFacts, runs: readonly HoleRun[]): HoleRun | undefined {
  const { leads, chances, largestDeficit, finalLead } = facts;
  if (finalLead < 0 || facts.plot === 'void') return undefined;
  if (largestDeficit >= COMEBACK_DEFICIT) {
    return runs.find((run) => run.startIndex === leads.lastIndexOf(-largestDeficit));
  }
  const getGain = (run: HoleRun): number => getItem(chances, run.endIndex) - getItem(chances, run.startIndex);
  return runs
    .filter((run) => run.outcome > 0 && leads.slice(run.endIndex).every((lead) => lead > 0))
    .sort((left, right) => getGain(right) - getGain(left))[0];
}

/** Returns the last run in the second half of the match that brought the side behind level or within one hole. */
function findLastRally({ leads, holesPlayed }: MatchPlayFacts, runs: readonly HoleRun[]): HoleRun | undefined {
  return runs
    .filter((run) => run.endIndex > holesPlayed / 2 && getItem(leads, run.startIndex) * run.outcome < 0)
    .filter((run) => getItem(leads, run.endIndex) * run.outcome >= -1)
    .pop();
}

/** Selects the runs worth telling, in playing order. The hole that decided the match is told separately. */
export function listMoments(facts: MatchPlayFacts): Moment[] {
  const { leads, largestDeficit, holesPlayed, bet } = facts;
  const runs = listHoleRuns(facts, bet.isDecided ? holesPlayed - 1 : holesPlayed);
  const getLength = (run: HoleRun): number => run.endIndex - run.startIndex;
  const findRunReaching = (lead: number): HoleRun | undefined =>
    lead === 0 ? undefined : runs.find((run) => leads[run.endIndex] === lead);

  const candidatesByPriority: [MomentRole, HoleRun | undefined][] = [
    ['opening', runs.find((run) => run.outcome !== 0)],
    ['turningPoint', findTurningPoint(facts, runs)],
    ['goAhead', runs.find((run) => isGoAheadRun(facts, run))],
    ['opponentPeak', findRunReaching(-largestDeficit)],
    ...runs
      .filter((run) => run.outcome !== 0 && getLength(run) >= NOTABLE_WIN_COUNT)
      .map((run): [MomentRole, HoleRun] => ['streak', run]),
    ['rally', findLastRally(facts, runs)],
    ['streak', findRunReaching(Math.max(...leads.slice(0, holesPlayed), 0))],
    ['halves', runs.find((run) => run.outcome === 0 && run.startIndex > 0 && getLength(run) >= NOTABLE_HALF_COUNT)],
  ];

  const moments: Moment[] = [];
  for (const [role, run] of candidatesByPriority) {
    if (!run || moments.some((moment) => moment.startIndex === run.startIndex)) continue;
    moments.push({ ...run, role, isGoAhead: isGoAheadRun(facts, run) });
  }
  const momentCount = facts.plot === 'rout' ? ROUT_MOMENT_COUNT : MAX_MOMENT_COUNT;
  return moments.slice(0, momentCount).sort((left, right) => left.startIndex - right.startIndex);
}
