import { ApiError } from '@golf/core';
import { authenticateToken } from '../accounts/sessions';
import type { ChannelAuthorizer, Feature } from '../feature';
import { deliverNotifications, getInboxChannel } from './deliveries';
import { sendHandicapReminders } from './handicap-reminders';
import { queryInboxItems } from './inbox';
import { updateMatchFinals } from './match-finals';

const authorizeInboxChannel: ChannelAuthorizer = async (services, { key, token }) => {
  const { userId } = await authenticateToken(services, token);
  if (key !== userId) throw new ApiError('forbidden', 'That inbox belongs to someone else.');
  return { channel: getInboxChannel(userId), userId };
};

export const notificationsFeature: Feature = {
  jobs: { deliverNotifications, sendHandicapReminders },
  crontab: '*/10 * * * * sendHandicapReminders',
  channels: { inbox: authorizeInboxChannel },
  onRoundChange: updateMatchFinals,
  exportUserData: async ({ db }, userId) => ({ notifications: await queryInboxItems(db, userId) }),
};
