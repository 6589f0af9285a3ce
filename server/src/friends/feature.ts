import type { Feature } from '../feature';

export const friendsFeature: Feature = {
  async exportUserData({ db }, userId) {
    return {
      relationships: await db('relationships')
        .join('users', 'users.id', 'other_id')
        .where('user_id', userId)
        .orderBy('username')
        .select('username', 'display_name as name', 'relationship'),
      reports: await db('reports')
        .where('reporter_id', userId)
        .orderBy('created_at')
        .select('reported_name as reportedName', 'reason', 'details', 'created_at as createdAt'),
    };
  },
};
