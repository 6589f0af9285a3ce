import type { Knex } from 'knex';
import { queryRows } from '../database/query';
import { publishMessage } from '../realtime/publish';

export function getEventChannel(eventId: string): string {
  return `event:${eventId}`;
}

/** Raises the event's version, which locks its row, and sends `changed` to its channel on commit. */
export async function publishEventChange(trx: Knex, eventId: string): Promise<void> {
  const [row] = await queryRows<{ version: number }>(
    trx,
    'update events set version = version + 1 where id = :eventId returning version',
    { eventId },
  );
  if (row) await publishMessage(trx, getEventChannel(eventId), { type: 'changed', version: row.version });
}
