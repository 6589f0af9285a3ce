import { randomUUID } from 'node:crypto';
import { createAccount } from '../../../server/test/support/clients';
import { createCourseEdit } from '../../../server/test/support/courses';
import { makeFriends } from '../../../server/test/support/friends';
import { createSampleLeague, createSampleTrip } from './events';
import { createSampleRounds } from './rounds';

/** Creates Alex's friends, course, rounds, trip and league. Usernames are fixed, so call it once for each server. */
export async function createSampleData(server) {
  const createPlayer = (displayName, username, handicapIndex, isPro = false) =>
    createAccount(server, displayName, { username, handicapIndex, isPro });
  const accounts = {
    alex: await createPlayer('Alex', 'alexcarter', 8.4, true),
    sam: await createPlayer('Sam', 'sam_reed', 12.9),
    priya: await createPlayer('Priya', 'priya_n', -1.2),
    max: await createPlayer('Maximiliana Vandenberg-Oyelaran', 'maximiliana_oyelaran', 19.6),
    jo: await createPlayer('Jo Marsh', 'jomarsh', 23),
    newcomer: await createPlayer('Robin Achterberg', 'robin_a', 15.5),
  };
  const { alex, sam, priya, max, jo, newcomer } = accounts;
  for (const friend of [sam, priya, max, jo]) await makeFriends(alex, friend);
  await alex.put(`/courses/${randomUUID()}`, createCourseEdit());
  const league = await createSampleLeague(accounts);
  const trip = await createSampleTrip(accounts);
  const rounds = await createSampleRounds(accounts);
  await jo.post(`/events/${league.id}/requests`);
  await newcomer.put(`/friends/${alex.id}/request`);
  return { ...accounts, league, trip, rounds };
}
