import { createRound, playSinglesHoles } from './rounds';

/** Creates a round of two `people` and enters `holeWinners`, as `playSinglesHoles` takes them. Returns the round. */
export async function playSinglesMatch(people, holeWinners, options = {}) {
  const createdRound = await createRound(people, options);
  await playSinglesHoles(people[0], createdRound, holeWinners);
  return createdRound;
}
