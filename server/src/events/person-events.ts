import type { Substitute } from '@golf/core';
import type { Knex } from 'knex';
import type { EventChange } from './change-event';

type Identity = { userId: string } | { guestId: string };

function selectSubstitutePlans(trx: Knex, identity: Identity): Knex.QueryBuilder {
  return trx('event_rounds').whereRaw(`plan -> 'substitutes' @> ?`, [JSON.stringify([identity])]);
}

/** Lists, in lock order, the events in which `identity` is or was a member or is a substitute. */
export async function listPersonEventIds(trx: Knex, identity: Identity): Promise<string[]> {
  const columns = 'userId' in identity ? { user_id: identity.userId } : { guest_id: identity.guestId };
  const memberEventIds = await trx('event_members').where(columns).pluck<string[]>('event_id');
  const substituteEventIds = await selectSubstitutePlans(trx, identity).pluck<string[]>('event_id');
  return [...new Set([...memberEventIds, ...substituteEventIds])].sort();
}

/** Merges `fields` into every substitute with `identity`, in the event's removed plans too. */
export async function updateSubstitutes(
  { trx, event }: EventChange,
  identity: Identity,
  fields: Partial<Substitute>,
): Promise<void> {
  const plan = trx.raw(
    `jsonb_set(plan, '{substitutes}', (
       select jsonb_agg(case when substitute @> :identity then substitute || :fields else substitute end)
       from jsonb_array_elements(plan -> 'substitutes') substitute))`,
    { identity: JSON.stringify(identity), fields: JSON.stringify(fields) },
  );
  await selectSubstitutePlans(trx, identity)
    .where('event_id', event.id)
    .update({ plan, revision: trx.raw('revision + 1') });
}
