import { getItem, splitEvenly, sumNumbers } from '../../collections';
import { PLAYERS_PER_GROUP } from '../../limits';
import type { Lineup } from './figures';

/** Splits each team into sides, making sides smaller until every side can have an opponent from another team. */
function splitIntoSides<Item>(teams: Item[][], sideSize: number): Item[][][] {
  const entries = teams.map((players) => ({ players, sideCount: Math.ceil(players.length / sideSize) }));
  for (;;) {
    const total = sumNumbers(entries.map(({ sideCount }) => sideCount));
    const isPairable = total % 2 === 0 && entries.every(({ sideCount }) => 2 * sideCount <= total);
    const splittable = entries.find(({ players, sideCount }) => sideCount < players.length && 2 * sideCount < total);
    if (isPairable || !splittable) return entries.map(({ players, sideCount }) => splitEvenly(players, sideCount));
    splittable.sideCount++;
  }
}

/**
 * Pairs the sides of different teams. Returns sets of matches that share a side: a side that is left
 * over takes on a side that already has a match, which then plays two matches with the same balls.
 */
function pairSides<Item>(sidesByTeam: Item[][][]): Item[][][][] {
  const queues = sidesByTeam.map((sides) => [...sides]);
  const matches: Item[][][] = [];
  for (;;) {
    const longestQueues = queues.filter((queue) => queue.length > 0).sort((left, right) => right.length - left.length);
    if (longestQueues.length < 2) break;
    matches.push(longestQueues.slice(0, 2).flatMap((queue) => queue.splice(0, 1)));
  }

  const matchSets = matches.map((match) => [match]);
  for (const [teamIndex, leftoverSides] of queues.entries()) {
    for (const [index, side] of leftoverSides.entries()) {
      const matchSet = matchSets[matchSets.length - 1 - (index % matchSets.length)];
      const opponent = matchSet?.[0]?.find((other) => !getItem(sidesByTeam, teamIndex).includes(other));
      if (matchSet && opponent) matchSet.push([side, opponent]);
    }
  }
  return matchSets;
}

/** Keeps each set of matches in one group, with two singles to a group. Larger sides play as a group each. */
function createGroups<Item>(matchSets: Item[][][][]): Item[][] {
  const groups: Item[][] = [];
  for (const matchSet of matchSets) {
    const sides = [...new Set(matchSet.flat())];
    const players = sides.flat();
    const lastGroup = groups[groups.length - 1];
    if (lastGroup && lastGroup.length + players.length <= PLAYERS_PER_GROUP) lastGroup.push(...players);
    else if (players.length > PLAYERS_PER_GROUP && sides.every((side) => side.length > 1))
      groups.push(...sides.map((side) => [...side]));
    else groups.push(...splitEvenly(players, Math.ceil(players.length / PLAYERS_PER_GROUP)));
  }
  return groups;
}

/** Lays out a game with sides. Each fixture lists the players of the teams that meet in it. */
export function createSidedLineup<Item>(fixtures: Item[][][], sideSize: number): Lineup<Item> {
  const matchSets = fixtures.flatMap((teams) => pairSides(splitIntoSides(teams, sideSize)));
  return { groups: createGroups(matchSets), matches: matchSets.flat() };
}

/** Lays out a game without sides, with the smaller and faster groups in front. */
export function createSidelessLineup<Item>(players: Item[], minGroupSize: number): Lineup<Item> {
  const groupCount = Math.min(Math.ceil(players.length / PLAYERS_PER_GROUP), Math.floor(players.length / minGroupSize));
  return { groups: splitEvenly(players, Math.max(1, groupCount)).reverse(), matches: [] };
}
