import { randomUUID } from 'node:crypto';
import { createDefaultMatch } from '@golf/core';
import { createRound, enterScores } from '../../../server/test/support/rounds';
import { COURSES, getRelativeDate, playHoles } from './scores';

const SINGLES_WEEK_COUNT = 11;

async function playRound(people, formats, { dayOffset = 0, holeCount = 18, course = COURSES[0] } = {}) {
  const round = await createRound(people, {
    course,
    date: getRelativeDate(dayOffset),
    createMatches: (playerIds) => formats.map((format) => createDefaultMatch(randomUUID(), format, playerIds)),
  });
  await playHoles(people[0], round, `${formats}:${dayOffset}`, holeCount);
  return round;
}

/** Alex comes from 3 down to win with a birdie on the last. */
async function playComeback(alex, sam) {
  const round = await createRound([alex, sam], { course: COURSES[1], date: getRelativeDate(-1) });
  const [alexId, samId] = round.playerIds;
  await enterScores(alex, round, {
    [alexId]: '5 4 5 3 6 5 4 3 5 5 4 4 4 5 4 3 5 4',
    [samId]: '4 5 4 3 6 5 4 4 5 5 6 4 6 5 6 3 5 5',
  });
  return round;
}

/** A season of singles between Alex and Sam, two final foursomes and two live ones. */
export async function createSampleRounds({ alex, sam, priya, max }) {
  const pat = { name: 'Pat', handicapIndex: 21.4, guestId: randomUUID() };
  const regulars = [alex, priya, sam, pat];
  const longNames = [
    alex,
    max,
    { name: 'Bartholomew Featherstonehaugh', handicapIndex: 27, guestId: randomUUID() },
    priya,
  ];
  for (let week = SINGLES_WEEK_COUNT; week > 0; week--)
    await playRound([alex, sam], ['singles'], { dayOffset: -7 * week, course: COURSES[week % 2] });
  return {
    finalLongNames: await playRound(longNames, ['vegas', 'stableford'], { dayOffset: -5, course: COURSES[2] }),
    finalNassau: await playRound(regulars, ['nassau', 'skins'], { dayOffset: -3 }),
    finalSingles: await playComeback(alex, sam),
    liveWolf: await playRound(longNames, ['bestBall', 'wolf'], { holeCount: 4, course: COURSES[2] }),
    liveNassau: await playRound(regulars, ['nassau', 'skins'], { holeCount: 13 }),
  };
}
