import type { Feature } from '../feature';
import { saveRivalryEntries } from './entries';

export const rivalriesFeature: Feature = {
  onRoundChange: (_services, trx, change) => saveRivalryEntries(trx, change),

  async exportUserData({ db }, userId) {
    const rivalryResults = await db('rivalry_entries')
      .where('person_id', userId)
      .orderBy(['round_date', 'round_sequence'])
      .select('round_id as roundId', 'round_date as date', 'course_name as courseName', 'entry as results');
    return { rivalryResults };
  },
};
