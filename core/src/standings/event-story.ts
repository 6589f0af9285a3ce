import { getItem, sumNumbers } from '../collections';
import type { GolfEvent } from '../events/event';
import { joinWords } from '../format-text';
import { spellCount, spellNumber } from '../stories/phrasing';
import { listCupMatches, type Cup } from './cup';
import type { EventMatch } from './event-match';
import { foldCompetitor, type ScheduledRound, type StandingsRow } from './table';
import { describeEventPoints, formatEventPoints, roundEventPoints } from './tally';

const MAX_NAMED_LEADERS = 3;
const MIN_COMEBACK_HOLES = 2;

interface StoryFacts {
  event: GolfEvent;
  rounds: readonly ScheduledRound[];
  /** The table that decides the event, best first. */
  rows: readonly StandingsRow[];
  cup: Cup | null;
}

/** The totals at the end of a complete round. */
interface Checkpoint {
  round: ScheduledRound;
  /** Parallel to `rows`. */
  totals: number[];
  /** Null when the lead is shared. */
  leader: StandingsRow | null;
}

function nameRound(round: ScheduledRound): string {
  return round.label.toLowerCase();
}

function listCheckpoints({ event, rounds, rows }: StoryFacts): Checkpoint[] {
  const histories = rows.map((row) => foldCompetitor(event, rounds, row.id));
  return rounds.flatMap((round, roundIndex) => {
    if (!round.isComplete || Object.keys(round.finalTallies).length === 0) return [];
    const totals = histories.map(({ runningTotals }) => getItem(runningTotals, roundIndex));
    const topTotal = Math.max(...totals);
    const leaders = rows.filter((_row, index) => totals[index] === topTotal);
    return { round, totals, leader: leaders.length === 1 ? getItem(leaders, 0) : null };
  });
}

function describePosition({ event, rounds, rows, cup }: StoryFacts): string {
  const isOver = rounds.every((round) => round.isComplete);
  const leader = getItem(rows, 0);
  const leaders = rows.filter((row) => row.rank === 1);
  const isTeamEvent = event.scoringMode === 'teamMatch';
  const points = describeEventPoints(leader.total);
  if (leaders.length > 1) {
    const groupName = `${leaders.length} ${isTeamEvent ? 'teams' : 'players'}`;
    const subject = leaders.length > MAX_NAMED_LEADERS ? groupName : joinWords(leaders.map((row) => row.name));
    return `${subject} ${isOver ? 'finished' : 'are'} level at the top on ${points}.`;
  }

  const runnerUp = getItem(rows, 1);
  if (cup) {
    const score = `${formatEventPoints(leader.total)}–${formatEventPoints(runnerUp.total)}`;
    if (isOver) return `${leader.name} beat ${runnerUp.name} ${score}.`;
    return `${leader.name} lead ${runnerUp.name} ${score}${cup.winnerId === null ? '' : ' and cannot be caught'}.`;
  }
  const margin = `${formatEventPoints(roundEventPoints(leader.total - runnerUp.total))} clear`;
  const isRunnerUpAlone = rows[2]?.rank !== runnerUp.rank;
  const leadVerb = isTeamEvent ? 'lead' : 'leads';
  return `${leader.name} ${isOver ? 'won' : leadVerb} with ${points}, ${margin}${isRunnerUpAlone ? ` of ${runnerUp.name}` : ''}.`;
}

/** Only the ends of rounds are compared, and a shared lead is no change. */
function describeLeadChanges(checkpoints: readonly Checkpoint[]): string[] {
  const soleLeads = checkpoints.flatMap(({ round, leader }) => (leader ? { round, leader } : []));
  const [firstLead, ...changes] = soleLeads.filter(({ leader }, index) => leader !== soleLeads[index - 1]?.leader);
  if (!firstLead || checkpoints.length < 2) return [];
  const lastChange = changes[changes.length - 1];
  if (!lastChange && soleLeads.length === checkpoints.length)
    return [`${firstLead.leader.name} led at the end of every completed round.`];

  const opening = `${firstLead.leader.name} led after ${nameRound(firstLead.round)}, at ${firstLead.round.courseName}.`;
  if (!lastChange) return [opening];
  const takeover = `${lastChange.leader.name} took over in ${nameRound(lastChange.round)}`;
  if (changes.length === 1) return [opening, `${takeover}.`];
  const frequency = changes.length === 2 ? 'twice' : spellCount(changes.length, 'time');
  return [opening, `From round to round the lead changed hands ${frequency}, last when ${takeover}.`];
}

function describeEventComeback({ rows }: StoryFacts, checkpoints: readonly Checkpoint[]): string[] {
  const deficits = checkpoints.map(({ totals }) => roundEventPoints(Math.max(...totals) - getItem(totals, 0)));
  const maxDeficit = Math.max(0, ...deficits);
  if (maxDeficit === 0 || getItem(rows, 1).rank === 1) return [];
  const { round } = getItem(checkpoints, deficits.lastIndexOf(maxDeficit));
  return [`${getItem(rows, 0).name} came from ${describeEventPoints(maxDeficit)} behind after ${nameRound(round)}.`];
}

function describeMatchResult({ sides, margin, title }: EventMatch, cupWinnerId: string): string {
  if (sides.length === 0) return `by the ${title} game`;
  // One bet of a Nassau can decide the cup although its side loses the match.
  const winner = sides.find((side) => side.isLeading && side.teamId === cupWinnerId);
  const loser = sides.find((side) => !side.isLeading);
  if (!winner || !loser) return `by the match between ${sides.map((side) => side.name).join(' and ')}`;
  return `when ${winner.name} beat ${loser.name}${margin === null ? '' : ` ${margin}`}`;
}

/** The deciding match is the first after which the winner's lead exceeded the contests left. */
function describeDecidingMatch({ rounds, cup }: StoryFacts): string[] {
  if (!cup || cup.winnerId === null) return [];
  let lead = 0;
  let remainingCount = cup.contestCount;
  for (const { round, match, contests } of listCupMatches(rounds)) {
    if (match.state !== 'final') continue;
    lead += sumNumbers(contests.map((contest) => contest.outcome));
    remainingCount -= contests.length;
    if (Math.abs(lead) > remainingCount)
      return [`The cup was decided in ${nameRound(round)}, ${describeMatchResult(match, cup.winnerId)}.`];
  }
  return [];
}

function describeMatchComeback({ rounds }: StoryFacts): string[] {
  const [comeback] = rounds
    .flatMap((round) => round.matches.map((match) => ({ round, match })))
    .filter(({ match }) => match.state === 'final' && match.deficitOvercome >= MIN_COMEBACK_HOLES)
    .sort((left, right) => right.match.deficitOvercome - left.match.deficitOvercome);
  const winner = comeback?.match.sides.find((side) => side.isLeading);
  const loser = comeback?.match.sides.find((side) => !side.isLeading);
  if (!comeback || !winner || !loser) return [];
  const deficit = spellNumber(comeback.match.deficitOvercome);
  return [`In ${nameRound(comeback.round)}, ${winner.name} came from ${deficit} down to beat ${loser.name}.`];
}

function describeBestCard({ event, rounds, rows }: StoryFacts): string[] {
  if (event.scoringMode !== 'pointsRace') return [];
  const [best, secondBest] = rounds
    .flatMap((round) => rows.map(({ id, name }) => ({ round, name, points: round.finalTallies[id]?.points ?? 0 })))
    .sort((left, right) => right.points - left.points);
  if (!best || best.points === secondBest?.points) return [];
  return [`The highest round in the standings is ${best.name}’s ${best.points}, in ${nameRound(best.round)}.`];
}

/** Returns the story's sentences, the headline first. It tells only of final matches, and is empty before the first. */
export function writeEventStory(facts: StoryFacts): string[] {
  if (facts.rows.length < 2 || facts.rows.every((row) => row.roundCount === 0)) return [];
  const checkpoints = listCheckpoints(facts);
  return [
    describePosition(facts),
    ...describeLeadChanges(checkpoints),
    ...describeEventComeback(facts, checkpoints),
    ...describeDecidingMatch(facts),
    ...describeMatchComeback(facts),
    ...describeBestCard(facts),
  ];
}
