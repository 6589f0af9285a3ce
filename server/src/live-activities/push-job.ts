import { createLockScreenContent, findUserPlayer, scoreRound, type LockScreenContent, type Round } from '@golf/core';
import { queryRows } from '../database/query';
import type { Services } from '../services';
import type { ApnsClient } from './apns-client';

/** Ends the activity of a deleted round or a removed player. */
const REMOVED_CONTENT: LockScreenContent = { title: '', progress: '', compactStatus: '', matches: [], isFinal: true };

interface ActivityRow {
  session_id: string;
  user_id: string;
  push_token: string;
  sent_content: LockScreenContent | null;
  sent_timestamp: number;
  state: Round | null;
}

function createContent({ state: round, user_id }: ActivityRow): LockScreenContent {
  const player = round && findUserPlayer(round, user_id);
  return round && player ? createLockScreenContent(round, scoreRound(round), player.id) : REMOVED_CONTENT;
}

async function pushActivity({ db, clock }: Services, apnsClient: ApnsClient, row: ActivityRow): Promise<void> {
  const content = createContent(row);
  if (JSON.stringify(content) === JSON.stringify(row.sent_content)) return;

  const timestamp = Math.max(Math.floor(clock.now().getTime() / 1000), row.sent_timestamp + 1);
  const isUrgent = content.isFinal || content.compactStatus !== row.sent_content?.compactStatus;
  const outcome = await apnsClient.sendPush({
    pushToken: row.push_token,
    content,
    timestamp,
    isUrgent,
    shouldDismiss: content === REMOVED_CONTENT,
  });

  const activityQuery = db('live_activities').where({ session_id: row.session_id, push_token: row.push_token });
  if (outcome === 'invalidToken' || content.isFinal) await activityQuery.delete();
  else await activityQuery.update({ sent_content: JSON.stringify(content), sent_timestamp: timestamp });
}

/** Sends the round's current content to each of its Live Activities that shows something older. */
export async function pushLiveActivities(services: Services, apnsClient: ApnsClient, roundId: string): Promise<void> {
  const rows = await queryRows<ActivityRow>(
    services.db,
    `select session_id, user_id, push_token, sent_content, sent_timestamp, state
     from live_activities join sessions on sessions.id = session_id join rounds on rounds.id = round_id
     where round_id = :roundId`,
    { roundId },
  );
  await Promise.all(rows.map((row) => pushActivity(services, apnsClient, row)));
}
