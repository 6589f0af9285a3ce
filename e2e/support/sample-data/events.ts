import { randomUUID } from 'node:crypto';
import {
  addMembers,
  createEvent,
  createTeams,
  getMemberId,
  planRound,
  startPlannedRound,
} from '../../../server/test/support/events';
import { COURSES, getRelativeDate, playHoles } from './scores';

const GUESTS = Object.entries({
  Dan: 3.2,
  Eve: 6.8,
  Finn: 9.5,
  Gita: 11,
  Hugo: 14.3,
  Isla: 16.1,
  Jonah: 18.7,
  Kit: 21.4,
  Lena: 25,
}).map(([name, handicapIndex]) => ({ name, handicapIndex, guestId: randomUUID() }));

const EXPENSES = [
  ['Alex', 246_000, 'GBP', 'The cottage, four nights with breakfast and the late checkout'],
  ['Sam', 114_000, 'GBP', 'Green fees'],
  ['Priya', 38_650, 'GBP', 'Dinner at the Ship'],
  ['Dan', 42_000, 'GBP', 'Minibus'],
  ['Eve', 21_600, 'USD', 'Team caps'],
  ['Hugo', 9_480, 'GBP', 'Halfway house'],
];

/** Plans each of `schedule`, and plays the first `holeCount` holes of those that have one. */
async function playSchedule(organizer, emptyEvent, schedule) {
  let event = emptyEvent;
  for (const { dayOffset, holeCount, ...options } of schedule) {
    event = await planRound(organizer, event, { date: getRelativeDate(dayOffset), firstTeeTime: '09:20', ...options });
    if (holeCount)
      await playHoles(organizer, await startPlannedRound(organizer, event), `${event.name}:${dayOffset}`, holeCount);
  }
  return event;
}

async function addExpenses(organizer, event) {
  for (const [payerName, amountMinor, currency, note] of EXPENSES) {
    await organizer.put(`/expenses/${event.id}/entries/${randomUUID()}`, {
      kind: 'expense',
      revision: 0,
      payerId: getMemberId(event, payerName),
      amountMinor,
      currency,
      note,
      date: getRelativeDate(-1),
      split: { type: 'equal', memberIds: event.members.map(({ id }) => id) },
    });
  }
}

/** A cup of twelve, with two rounds final, one live and one to come. */
export async function createSampleTrip({ alex, sam, priya }) {
  const emptyEvent = await createEvent(alex, { name: 'The Fife Cup', scoringMode: 'teamMatch' });
  await addMembers(alex, emptyEvent, [sam, priya, ...GUESTS]);
  await createTeams(alex, emptyEvent, {
    Thistles: ['Alex', 'Priya', 'Finn', 'Hugo', 'Isla', 'Lena'],
    Pirates: ['Sam', 'Dan', 'Eve', 'Gita', 'Jonah', 'Kit'],
  });
  const event = await playSchedule(alex, emptyEvent, [
    { dayOffset: -4, format: 'bestBall', course: COURSES[0], holeCount: 18 },
    { dayOffset: -2, format: 'alternateShot', course: COURSES[2], holeCount: 18 },
    { dayOffset: 0, format: 'bestBall', course: COURSES[1], holeCount: 11 },
    { dayOffset: 1, format: 'singles', course: COURSES[2] },
  ]);
  await addExpenses(alex, event);
  return event;
}

/** A Points Race with three of its four weeks played. */
export async function createSampleLeague({ alex, sam, max }) {
  const emptyEvent = await createEvent(alex, {
    name: 'Tuesday Twilight League for the Captain’s Quaich',
    type: 'season',
    scoringMode: 'pointsRace',
    bonuses: [5, 3, 1],
    bestN: 2,
  });
  await addMembers(alex, emptyEvent, [sam, max, ...GUESTS]);
  const weeks = [-18, -11, -4, 3].map((dayOffset) => ({
    dayOffset,
    course: COURSES[0],
    holeCount: dayOffset < 0 ? 18 : 0,
  }));
  return playSchedule(alex, emptyEvent, weeks);
}
