import type { Feature } from '../feature';
import { saveRivalryEntries } from './entries';
import { unpackEntry, type PackedEntry } from './packed-entry';

export const rivalriesFeature: Feature = {
  onRoundChange: (_services, trx, change) => saveRivalryEntries(trx, change),

  async exportUserData({ db }, userId) {
    const rows = await db('rivalry_entries')
      .where('person_id', userId)
      .orderBy(['round_date', 'round_sequence'])
      .select<{ entry: PackedEntry }[]>(
        'round_id as roundId',
        'round_date as date',
        'course_name as courseName',
        'entry',
      );
    return { rivalryResults: rows.map(({ entry, ...round }) => ({ ...round, results: unpackEntry(entry) })) };
  },
};
