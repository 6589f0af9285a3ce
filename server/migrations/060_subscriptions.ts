import type { Knex } from 'knex';

export async function up(db: Knex): Promise<void> {
  // A subscription outlives its account, so that a refunded purchase cannot be replayed on a new one.
  await db.raw(`
    create table subscriptions (
      store text not null,
      purchase_id text not null,
      user_id uuid references users on delete set null,
      phase text not null,
      will_renew boolean not null,
      expires_at timestamptz not null,
      period_started_at timestamptz not null,
      reported_at timestamptz not null,
      primary key (store, purchase_id)
    );
    create index on subscriptions (user_id);

    create table store_notifications (
      store text not null,
      id text not null,
      expires_at timestamptz not null,
      primary key (store, id)
    );
  `);
}

export async function down(db: Knex): Promise<void> {
  await db.raw('drop table store_notifications, subscriptions');
}
