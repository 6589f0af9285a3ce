import type { Feature } from '../feature';
import type { Services } from '../services';

const EXPIRING_TABLES = [
  'follow_codes',
  'guest_claim_links',
  'mailed_codes',
  'notification_deliveries',
  'rate_limits',
  'sign_in_nonces',
  'store_notifications',
  'worker_heartbeats',
];

async function deleteExpiredRows({ db, clock }: Services): Promise<void> {
  for (const table of EXPIRING_TABLES) await db(table).where('expires_at', '<=', clock.now()).delete();
}

export const cleanupFeature: Feature = {
  jobs: { deleteExpiredRows },
  crontab: '17 * * * * deleteExpiredRows',
};
