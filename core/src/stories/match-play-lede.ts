import { formatBetMargin } from '../formats/bets';
import { COMEBACK_DEFICIT, type MatchPlayFacts, type MatchPlayPlot } from './match-play-facts';
import { conjugatePresent, conjugateWas, joinSentences, prefixArticle, type Narrator } from './narrator';
import { capitalizeFirst, spellCount, spellNumber } from './phrasing';

/** A lower win chance than this is worth quoting in a comeback. */
const LONG_ODDS_CHANCE = 0.2;

export interface Lede {
  headline: string;
  text: string;
}

type LedeWriter = (narrator: Narrator, facts: MatchPlayFacts) => Lede;

/** Returns "4&3" or "1 up". */
function formatMargin({ bet }: MatchPlayFacts): string {
  return formatBetMargin(bet).toLowerCase();
}

/** Returns "3 down with five to play", or "3 down after four holes" in the first half of the round. */
function describeLowPoint({ round }: Narrator, { leads, largestDeficit }: MatchPlayFacts): string {
  const holesPlayed = leads.lastIndexOf(-largestDeficit);
  const holesLeft = round.holes.length - holesPlayed;
  const time =
    holesLeft < holesPlayed ? `with ${spellNumber(holesLeft)} to play` : `after ${spellCount(holesPlayed, 'hole')}`;
  return `${largestDeficit} down ${time}`;
}

/** Returns "after five holes with Ann 2 up". */
function describeStoppage({ protagonist, opponent, finalLead, holesPlayed }: MatchPlayFacts): string {
  if (holesPlayed === 0) return 'before a hole was completed';
  const leader = finalLead > 0 ? protagonist : opponent;
  const status = finalLead === 0 ? 'nothing between them' : `${leader.name} ${Math.abs(finalLead)} up`;
  return `after ${spellCount(holesPlayed, 'hole')} with ${status}`;
}

function describeLeadChanges({ leadChangeCount }: MatchPlayFacts): string | null {
  if (leadChangeCount < 2) return null;
  return `The lead changed hands ${leadChangeCount === 2 ? 'twice' : `${spellNumber(leadChangeCount)} times`}.`;
}

const writeVoidLede: LedeWriter = ({ round }, facts) => ({
  headline: `Unfinished business for ${facts.protagonist.name} against ${facts.opponent.name}`,
  text: `The match at ${round.courseName} was called off ${describeStoppage(facts)}. It has no winner, so the argument stays open.`,
});

const writeConcededLede: LedeWriter = ({ round }, facts) => ({
  headline: `${conjugatePresent(facts.opponent, 'concede')} to ${facts.protagonist.name}`,
  text: `${facts.protagonist.name} won by concession at ${round.courseName}. ${facts.opponent.name} gave up the match ${describeStoppage(facts)}.`,
});

const writeSettledLede: LedeWriter = ({ round }, facts) => {
  const { protagonist, opponent, finalLead } = facts;
  const stoppage = `Play stopped at ${round.courseName} ${describeStoppage(facts)}`;
  if (finalLead === 0) {
    return {
      headline: `${conjugatePresent(protagonist, 'halve')} a shortened match with ${opponent.name}`,
      text: `${stoppage}, so the match was halved.`,
    };
  }
  return {
    headline: `${conjugatePresent(protagonist, 'beat')} ${opponent.name} in a shortened match`,
    text: `${stoppage}, and the match was settled as it stood.`,
  };
};

const writeHalvedLede: LedeWriter = (narrator, facts) => {
  const { round, pickPhrase } = narrator;
  const { protagonist, opponent, largestDeficit, leads } = facts;
  if (largestDeficit >= COMEBACK_DEFICIT) {
    return {
      headline: pickPhrase(
        `${conjugatePresent(protagonist, 'rescue')} a half from ${largestDeficit} down`,
        `${conjugatePresent(protagonist, 'claw')} back a half against ${opponent.name}`,
      ),
      text: `${conjugateWas(protagonist)} ${describeLowPoint(narrator, facts)} at ${round.courseName} and still walked off with a half against ${opponent.name}.`,
    };
  }
  const isTight = leads.every((lead) => Math.abs(lead) <= 1);
  return {
    headline: pickPhrase(
      `${conjugatePresent(protagonist, 'share')} the spoils with ${opponent.name}`,
      `${conjugatePresent(protagonist, 'hold')} ${opponent.name} to a half`,
    ),
    text: joinSentences([
      `${protagonist.name} played ${spellCount(round.holes.length, 'hole')} against ${opponent.name} at ${round.courseName} and settled nothing.`,
      isTight ? 'Nobody ever led by more than one.' : describeLeadChanges(facts),
    ]),
  };
};

const writeComebackLede: LedeWriter = (narrator, facts) => {
  const { round, pickPhrase } = narrator;
  const { protagonist, opponent, largestDeficit } = facts;
  const lowPoint = describeLowPoint(narrator, facts);
  const margin = formatMargin(facts);
  const lowestChance = Math.min(...facts.chances);
  const percentage = Math.max(1, Math.round(lowestChance * 100));
  const odds = pickPhrase(
    `At its bleakest, that was ${prefixArticle(percentage)}% shot.`,
    `The chance of that had sunk as low as ${percentage}%.`,
  );
  return {
    headline: pickPhrase(
      `${conjugatePresent(protagonist, 'come')} from ${largestDeficit} down to beat ${opponent.name}`,
      `${conjugatePresent(protagonist, 'reel')} in ${opponent.name} to win ${margin}`,
      `${conjugatePresent(protagonist, 'turn')} the tables on ${opponent.name}`,
      `${capitalizeFirst(spellNumber(largestDeficit))} up is not enough for ${opponent.name}`,
    ),
    text: joinSentences([
      pickPhrase(
        `${conjugateWas(protagonist)} ${lowPoint} at ${round.courseName} and still beat ${opponent.name} ${margin}.`,
        `From ${lowPoint}, ${protagonist.name} came back to beat ${opponent.name} ${margin} at ${round.courseName}.`,
        `${opponent.name} had ${protagonist.name} ${lowPoint} at ${round.courseName} and could not finish the job. ${protagonist.name} won ${margin}.`,
      ),
      lowestChance < LONG_ODDS_CHANCE ? odds : describeLeadChanges(facts),
    ]),
  };
};

const writeRoutLede: LedeWriter = ({ round, pickPhrase }, facts) => {
  const { protagonist, opponent, leads, holesPlayed } = facts;
  const margin = formatMargin(facts);
  const holesLost = leads.filter((lead, index) => lead < (leads[index - 1] ?? lead)).length;
  let tally: string | null = null;
  if (holesLost === 0) tally = `${opponent.name} did not win a hole while it lasted.`;
  else if (holesLost <= 2) tally = `${opponent.name} won just ${spellCount(holesLost, 'hole')} while it lasted.`;
  return {
    headline: pickPhrase(
      `${conjugatePresent(protagonist, 'flatten')} ${opponent.name} ${margin}`,
      `${conjugatePresent(protagonist, 'run')} away with it, ${margin}`,
      `No contest: ${conjugatePresent(protagonist, 'win')} ${margin}`,
      `${conjugatePresent(protagonist, 'hand')} ${opponent.name} a hiding`,
    ),
    text: joinSentences([
      pickPhrase(
        `${protagonist.name} needed only ${spellCount(holesPlayed, 'hole')} of ${round.courseName} to see off ${opponent.name}, ${margin}.`,
        `There is no kind way to put it: ${protagonist.name} beat ${opponent.name} ${margin} at ${round.courseName}.`,
        `It was a short match and a long day for ${opponent.name}, beaten ${margin} by ${protagonist.name} at ${round.courseName}.`,
      ),
      tally,
    ]),
  };
};

const writeLastHoleLede: LedeWriter = ({ round, pickPhrase }, facts) => {
  const { protagonist, opponent, leads, holesPlayed } = facts;
  const margin = formatMargin(facts);
  const wasLevel = leads[holesPlayed - 1] === 0;
  return {
    headline: wasLevel
      ? pickPhrase(
          `${conjugatePresent(protagonist, 'steal')} it at the last`,
          `${conjugatePresent(protagonist, 'pip')} ${opponent.name} on the final green`,
        )
      : pickPhrase(
          `${conjugatePresent(protagonist, 'hold')} off ${opponent.name}`,
          `${conjugatePresent(protagonist, 'edge')} ${opponent.name} at the last`,
          `${conjugatePresent(protagonist, 'outlast')} ${opponent.name}`,
        ),
    text: joinSentences([
      pickPhrase(
        `It took all ${spellCount(holesPlayed, 'hole')} at ${round.courseName}, but ${protagonist.name} beat ${opponent.name} ${margin}.`,
        `${opponent.name} took ${protagonist.name} all the way to the last green at ${round.courseName} before ${protagonist.name} won ${margin}.`,
        `${protagonist.name} beat ${opponent.name} ${margin} at ${round.courseName}, in a match that was alive to the very last hole.`,
      ),
      describeLeadChanges(facts),
    ]),
  };
};

const writeNeverBehindLede: LedeWriter = ({ round, pickPhrase }, facts) => {
  const { protagonist, opponent, leads } = facts;
  const margin = formatMargin(facts);
  if (leads.lastIndexOf(0) === 0) {
    return {
      headline: pickPhrase(
        `${conjugatePresent(protagonist, 'lead')} ${opponent.name} from start to finish`,
        `Wire to wire for ${protagonist.name}`,
      ),
      text: `${protagonist.name} led from the opening hole at ${round.courseName} and beat ${opponent.name} ${margin}.`,
    };
  }
  return {
    headline: pickPhrase(
      `${conjugatePresent(protagonist, 'keep')} ${opponent.name} at arm’s length`,
      `${conjugatePresent(protagonist, 'see')} off ${opponent.name} ${margin}`,
    ),
    text: pickPhrase(
      `${protagonist.name} never trailed at ${round.courseName} and beat ${opponent.name} ${margin}.`,
      `${opponent.name} never once held the lead at ${round.courseName}, and ${protagonist.name} won ${margin}.`,
    ),
  };
};

const writeOrdinaryLede: LedeWriter = ({ round, pickPhrase }, facts) => {
  const { protagonist, opponent } = facts;
  const margin = formatMargin(facts);
  return {
    headline: pickPhrase(
      `${conjugatePresent(protagonist, 'shake')} off ${opponent.name}`,
      `${conjugatePresent(protagonist, 'wear')} down ${opponent.name}`,
      `${conjugatePresent(protagonist, 'pull')} clear to win ${margin}`,
    ),
    text: joinSentences([
      pickPhrase(
        `${opponent.name} had a nose in front at ${round.courseName}, but never more, and ${protagonist.name} won ${margin}.`,
        `${protagonist.name} had to come from behind at ${round.courseName}, but beat ${opponent.name} ${margin}.`,
      ),
      describeLeadChanges(facts),
    ]),
  };
};

const LEDE_WRITERS: Record<MatchPlayPlot, LedeWriter> = {
  void: writeVoidLede,
  conceded: writeConcededLede,
  settled: writeSettledLede,
  halved: writeHalvedLede,
  comeback: writeComebackLede,
  rout: writeRoutLede,
  lastHole: writeLastHoleLede,
  neverBehind: writeNeverBehindLede,
  ordinary: writeOrdinaryLede,
};

/** Writes the headline and the opening paragraph. */
export function writeMatchPlayLede(narrator: Narrator, facts: MatchPlayFacts): Lede {
  return LEDE_WRITERS[facts.plot](narrator, facts);
}
