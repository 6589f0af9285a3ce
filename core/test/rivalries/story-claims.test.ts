/** Parses claims out of the stories of random cards, and checks each against figures recomputed from the card. */
import fc from 'fast-check';
import { getOverallBet, scoreRound, sumNumbers } from '../../src/index';
import {
  createFinalRoundArbitrary,
  MATCH_PLAY_MATCHES,
  PROPERTY_OPTIONS,
  TOTALS_MATCHES,
  writeStoryText,
} from './fixtures';

const NUMBER_WORDS = ['no', 'one', 'two', 'three', 'four', 'five', 'six', 'seven', 'eight', 'nine', 'ten'];
const SCORE_NAMES = ['albatross', 'eagle', 'birdie', 'par', 'bogey', 'double bogey'];
const NAME = '(?:Ann|Ben|Cal|Dev|Eve|Fay)';

/** The placeholders of a claim: each has a pattern, and a parser that gives the checker its argument. */
const PLACEHOLDERS = {
  SIDE: [`${NAME}(?: and ${NAME})?`, (text) => text.slice(0, 3)],
  HOLE: ['\\d+(?:st|nd|rd|th)', (text, round) => round.holes.indexOf(parseInt(text))],
  COUNT: [
    `\\d+(?:\\.\\d+)?|${NUMBER_WORDS.join('|')}`,
    (text) => Number(text) || NUMBER_WORDS.indexOf(text.toLowerCase()),
  ],
  SCORE: [`(?:an?|${NAME}’s) (?:hole in one|${SCORE_NAMES.join('|')}|\\d+(?: for a net \\d+)?)`, (text) => text],
};

function createCard(round) {
  const [result] = scoreRound(round).matches;
  const teams = result.match.sides ?? result.match.playerIds.map((id) => [id]);
  const getTeam = (name) => teams.find((team) => team.includes(name));
  const getSign = (name) => (teams[0].includes(name) ? 1 : -1);
  const listGains = (name) => {
    if (result.kind === 'matchPlay') return result.holeOutcomes.map((outcome) => Number(outcome === getSign(name)));
    if (result.kind === 'vegas') return result.holes.map((numbers) => -numbers[teams.indexOf(getTeam(name))].value);
    if (result.kind === 'skins') return result.holes.map((hole) => (hole.winnerId === name ? hole.skinCount : 0));
    if (result.kind === 'wolf') return result.holes.map((hole) => hole.winnerIds.includes(name) * hole.pointsPerWinner);
    const { holeValues } = result.standings.find(({ playerIds }) => playerIds.includes(name));
    return holeValues.map((value) => (result.match.format === 'stableford' ? value : -value));
  };
  /** The margin of the side of `name` over the best other side, after `holeCount` holes. */
  const getLead = (name, holeCount) => {
    const getTotal = (playerName) => sumNumbers(listGains(playerName).slice(0, holeCount));
    return getTotal(name) - Math.max(...teams.filter((team) => !team.includes(name)).map(([first]) => getTotal(first)));
  };
  const hasScore = (name, holeIndex, text) =>
    result.balls.some(({ playerIds, grossScores, pars, netScores }) => {
      const [, ownerName, score, netScore] = text.match(/^(?:an?|(\w+)’s) (.+?)(?: for a net (\d+))?$/i);
      const namedGross = score === 'hole in one' ? 1 : pars[holeIndex] + SCORE_NAMES.indexOf(score) - 3;
      const isOwner = getTeam(name).includes(playerIds[0]) && playerIds.includes(ownerName ?? playerIds[0]);
      const isNetRight = netScore === undefined || netScores[holeIndex] === Number(netScore);
      return isOwner && isNetRight && grossScores[holeIndex] === (Number(score) || namedGross);
    });
  const bet = result.bets && getOverallBet(result.bets);
  const playedCount = bet ? bet.endIndex - bet.holesLeft : result.holesCounted;
  const listLeads = (name) => [...Array(playedCount + 1).keys()].map((holeCount) => getLead(name, holeCount));
  const hasWonHole = (name, holeIndex, score) => listGains(name)[holeIndex] === 1 && hasScore(name, holeIndex, score);
  return { round, result, playedCount, text: writeStoryText(round), getLead, listLeads, hasScore, hasWonHole };
}

function sampleCards(matches) {
  return fc.sample(createFinalRoundArbitrary(matches), { ...PROPERTY_OPTIONS, numRuns: 1500 }).map(createCard);
}

/** Defines a test for each claim: at least one story makes it, and it is true wherever it is made. */
function testClaims(cards, checkersByClaim) {
  test.each(Object.entries(checkersByClaim))('%s', (claim, isTrue) => {
    const placeholderPattern = /SIDE|HOLE|COUNT|SCORE/g;
    const parsers = (claim.match(placeholderPattern) ?? []).map((placeholder) => PLACEHOLDERS[placeholder][1]);
    const pattern = new RegExp(
      claim.replace(placeholderPattern, (placeholder) => `\\b(${PLACEHOLDERS[placeholder][0]})\\b`),
      'gi',
    );
    const statements = cards.flatMap((card) =>
      [...card.text.matchAll(pattern)].map(([, ...groups]) => ({ card, groups })),
    );
    const falseStatement = statements.find(
      ({ card, groups }) => !isTrue(card, ...groups.map((group, index) => parsers[index](group, card.round))),
    );
    expect(statements.length).toBeGreaterThan(0);
    expect(falseStatement?.card.text).toBeUndefined();
  });
}

const isWinner = (card, side) => card.result.leaderIds.includes(side);
const isLastHoleWin = (card, side, hole, score) => card.hasWonHole(side, hole, score) && hole === card.playedCount - 1;
const isGoAhead = (card, side, hole) => card.listLeads(side).findLastIndex((lead) => lead <= 0) === hole;

describe('match play', () => {
  testClaims(sampleCards(MATCH_PLAY_MATCHES), {
    'SIDE (?:beats?|won by concession|pulls? clear|wins? \\d)': isWinner,
    'SIDE won COUNT&COUNT': (card, side, lead, holesLeft) =>
      card.getLead(side, card.playedCount) === lead && card.playedCount + holesLeft === card.round.holes.length,
    'SIDE (?:was |were )?COUNT down with COUNT to play': (card, side, deficit, holesLeft) =>
      card.getLead(side, card.round.holes.length - holesLeft) === -deficit,
    'SIDE (?:was |were )?COUNT down after COUNT holes': (card, side, deficit, count) =>
      card.getLead(side, count) === -deficit,
    'after COUNT holes? with SIDE COUNT up': (card, count, side, lead) =>
      count === card.playedCount && card.getLead(side, count) === lead,
    'SIDE never trailed': (card, side) => Math.min(...card.listLeads(side)) === 0,
    'SIDE never once held the lead': (card, side) => Math.max(...card.listLeads(side)) === 0,
    'SIDE had a nose in front': (card, side) => Math.max(...card.listLeads(side)) === 1,
    'SIDE led from the opening hole': (card, side) => isGoAhead(card, side, 0),
    'SIDE did not win a hole': (card, side) =>
      card.listLeads(side).every((lead, index, leads) => lead <= (leads[index - 1] ?? 0)),
    'Nobody ever led by more than one': (card) => card.listLeads('Ann').every((lead) => Math.abs(lead) <= 1),
    'SIDE struck first, with SCORE at the HOLE': (card, side, score, hole) =>
      card.hasWonHole(side, hole, score) && card.result.holeOutcomes.findIndex(Boolean) === hole,
    'SIDE (?:won|took|then took|hit back, winning|answered by taking) the HOLE with SCORE': (card, side, hole, score) =>
      card.hasWonHole(side, hole, score),
    'HOLE, which SIDE won with SCORE': (card, hole, side, score) => card.hasWonHole(side, hole, score),
    'HOLE\\. SIDE reeled off COUNT in a row': (card, hole, side, count) =>
      card.getLead(side, hole + count) - card.getLead(side, hole) === count,
    'HOLE put SIDE COUNT up': (card, hole, side, lead) => card.getLead(side, hole + 1) === lead,
    'and HOLE to (?:square the match|draw level)': (card, hole) => card.getLead('Ann', hole + 1) === 0,
    'and HOLE to (?:go|get back to|cut the gap to|stretch the lead to) COUNT': (card, hole, gap) =>
      Math.abs(card.getLead('Ann', hole + 1)) === gap,
    'SIDE won the HOLE with [^.]* to go ahead for good': isGoAhead,
    '(?:all square again|lead was gone|back on terms) after the HOLE': (card, hole) =>
      card.getLead('Ann', hole + 1) === 0,
    'After the HOLE it was SIDE who led by COUNT': (card, hole, side, lead) => card.getLead(side, hole + 1) === lead,
    'HOLE green the lead had \\w+ to COUNT': (card, hole, lead) => Math.abs(card.getLead('Ann', hole + 1)) === lead,
    'COUNT straight halves from the HOLE': (card, count, hole) =>
      card.result.holeOutcomes.slice(hole, hole + count).filter((outcome) => outcome === 0).length === count,
    'SIDE closed it out at the HOLE with SCORE': isLastHoleWin,
    'SIDE \\w+ 1 down on the HOLE tee and won it with SCORE': isLastHoleWin,
    'A half at the HOLE was all SIDE needed, and SCORE': (card, hole, side, score) =>
      card.result.holeOutcomes[hole] === 0 && isWinner(card, side) && card.hasScore(side, hole, score),
    'SIDE took the (?:front|first nine) COUNT&COUNT': (card, side, lead, holesLeft) =>
      card.getLead(side, 9 - holesLeft) === lead,
    'SIDE took the (?:back|second nine) COUNT&COUNT': (card, side, lead, holesLeft) =>
      card.getLead(side, 18 - holesLeft) - card.getLead(side, 9) === lead,
    'SIDE made SCORE at the HOLE': (card, side, score, hole) => card.hasScore(side, hole, score),
  });
});

describe('games of totals', () => {
  const cards = sampleCards(TOTALS_MATCHES);

  testClaims(cards, {
    '\\nSIDE won the ': isWinner,
    'SIDE won the [^.]* with COUNT (?:skin|point)': (card, _side, total) =>
      Math.abs(card.result.standings[0].total - total) < 0.01,
    'tied at the top': (card) => card.result.margin === 0 || card.result.standings[1].rank === 1,
    'only COUNT holes? counted': (card, count) => card.result.holesCounted === count,
    'SIDE went ahead for good with SCORE at the HOLE': (card, side, score, hole) => card.hasScore(side, hole, score),
    'COUNT skins were riding on the HOLE, and SIDE': ({ result: { holes } }, count, hole, side) =>
      holes[hole].skinCount === count && holes[hole].winnerId === side,
    'went alone on COUNT holes': (card, count) => card.result.holes.filter((hole) => !hole.partnerId).length === count,
    'HOLE, where [^.]* worth COUNT points to SIDE': (card, hole, points, side) =>
      card.getLead(side, hole + 1) - card.getLead(side, hole) === points,
    'SIDE banked COUNT points at the HOLE with SCORE': (card, side, points, hole, score) =>
      card.result.standings[0].holeValues[hole] === points && card.hasScore(side, hole, score),
    'SIDE could have done without SCORE at the HOLE': (card, side, score, hole) => card.hasScore(side, hole, score),
  });

  // `getLead` knows nothing of split skins or of players who are out of the running.
  const plainCards = cards.filter((card) => !/had to be split|out of the running|withdrawal/.test(card.text));

  testClaims(plainCards, {
    'SIDE won the [^.]*, (?:just |a full )?COUNT (?:\\w+ )?(?:ahead|clear) of': (card, side, margin) =>
      card.getLead(side, card.playedCount) === margin,
    'After the HOLE, SIDE led by COUNT': (card, hole, side, lead) => card.getLead(side, hole + 1) === lead,
    'after the HOLE, SIDE (?:was|were) COUNT \\w+ behind': (card, hole, side, deficit) =>
      card.getLead(side, hole + 1) === -deficit,
    'HOLE tee SIDE (?:was|were) COUNT \\w+ behind': (card, hole, side, deficit) =>
      card.getLead(side, hole) === -deficit,
    'SIDE (?:went ahead for good|hit the front|took the lead)[^.]* at the HOLE': isGoAhead,
    'HOLE tee the gap was COUNT': (card, hole, gap) => card.getLead(card.result.leaderIds[0], hole) === gap,
  });
});
