import { ApiError, type Report } from '@golf/core';
import { getUser } from '../accounts/users';
import { consumeRateLimit, type RateLimit } from '../http/rate-limit';
import type { Services } from '../services';

const REPORTS_PER_USER: RateLimit = {
  name: 'report',
  maxCount: 20,
  windowMinutes: 24 * 60,
  message: 'That’s 20 reports in a day. Try again tomorrow.',
};

/** Stores the report for the `open_reports` view, and logs a warning for the operator. */
export async function reportUser(
  services: Services,
  reporterId: string,
  reportedId: string,
  report: Report,
): Promise<void> {
  if (reporterId === reportedId) throw new ApiError('invalid', 'You can’t report your own account.');
  await consumeRateLimit(services, REPORTS_PER_USER, reporterId);
  const { displayName, username } = await getUser(services, reportedId);
  await services
    .db('reports')
    .insert({
      ...report,
      reporter_id: reporterId,
      reported_id: reportedId,
      reported_name: `${displayName} (@${username})`,
      created_at: services.clock.now(),
    })
    .onConflict('id')
    .ignore();
  services.logger.warn({ reportId: report.id, reportedId, reason: report.reason }, 'User reported');
}
