import type { Feature } from '../feature';
import { selectExpenses } from './storage';

export const expensesFeature: Feature = {
  /** Exports the expenses that the user recorded, paid or has a share in. */
  async exportUserData({ db }, userId) {
    const expenses = await selectExpenses(db)
      .select('expenses.event_id as eventId')
      .join('event_members as members', 'members.event_id', 'expenses.event_id')
      .where('members.user_id', userId)
      .whereExists(
        db('event_members as named')
          .whereRaw('members.id in (named.id, named.merged_into_id)')
          .whereRaw('(named.id in (recorder_id, payer_id) or strpos(split::text, named.id::text) > 0)'),
      );
    return { expenses };
  },
};
