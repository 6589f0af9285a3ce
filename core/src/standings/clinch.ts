import type { GolfEvent } from '../events/event';
import { joinWords } from '../format-text';
import { spellCount } from '../stories/phrasing';
import { listCupMatches, type Cup, type CupTeam, type OrderedCupMatch } from './cup';
import type { ScheduledRound } from './table';
import { describeEventPoints, formatEventPoints, roundEventPoints } from './tally';

const MAX_NAMED_MATCHES = 3;

/** Without a fixed target, the same points can come from results that win and results that do not, so wins are named. */
function describeNeed(event: GolfEvent, cup: Cup, { name, contestsNeeded }: CupTeam): string {
  const { remainingContestCount } = cup;
  if (contestsNeeded > remainingContestCount) return `${name} must win all that is left to tie.`;
  if (cup.target !== null) {
    const pointsNeeded = describeEventPoints(roundEventPoints(contestsNeeded * event.winPts));
    const pointsLeft = formatEventPoints(roundEventPoints(remainingContestCount * event.winPts));
    return `${name} need ${pointsNeeded} from the ${pointsLeft} left.`;
  }
  const winCount = Math.floor(contestsNeeded);
  const results = [
    ...(winCount > 0 ? [spellCount(winCount, 'win')] : []),
    ...(contestsNeeded > winCount ? ['a half'] : []),
  ];
  return `${name} need ${joinWords(results)} from the ${spellCount(remainingContestCount, 'result')} to come.`;
}

/** Names the live matches that clinch the cup for `team` by ending as they stand, those nearest the end first. */
function describeLiveClinch(cupMatches: readonly OrderedCupMatch[], team: CupTeam, sign: number): string | null {
  const leads = cupMatches
    .filter(({ match }) => match.state === 'live')
    .flatMap(({ match, contests }) => {
      const side = match.sides.find(({ teamId }) => teamId === team.id);
      const contestCount = contests.filter(({ outcome }) => outcome === sign).length;
      return side && contestCount > 0 ? { match, side, contestCount } : [];
    })
    .sort((left, right) => right.match.holesPlayed - left.match.holesPlayed);

  const descriptions: string[] = [];
  let contestsWon = 0;
  for (const { match, side, contestCount } of leads.slice(0, MAX_NAMED_MATCHES)) {
    descriptions.push(side.isLeading ? `${side.name} (${match.margin} thru ${match.holesPlayed})` : side.name);
    contestsWon += contestCount;
    if (contestsWon >= team.contestsNeeded)
      return `${team.name} clinch it if the ${contestsWon === 1 ? 'lead holds' : 'leads hold'} for ${joinWords(descriptions)}.`;
  }
  return null;
}

/** Says what each team needs and what clinches the cup. Empty once the cup is decided. */
export function describeClinch(event: GolfEvent, rounds: readonly ScheduledRound[], cup: Cup): string[] {
  if (cup.unplannedRoundCount > 0)
    return [`The target is set once every round has matchups: ${spellCount(cup.unplannedRoundCount, 'round')} to go.`];
  if (cup.winnerId !== null || cup.remainingContestCount === 0) return [];
  const cupMatches = listCupMatches(rounds);
  return [
    ...cup.teams.flatMap((team, index) => describeLiveClinch(cupMatches, team, index === 0 ? 1 : -1) ?? []),
    ...cup.teams.map((team) => describeNeed(event, cup, team)),
  ];
}
