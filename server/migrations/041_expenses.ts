import type { Knex } from 'knex';

export async function up(db: Knex): Promise<void> {
  await db.raw(`
    create table expenses (
      event_id uuid not null references events on delete cascade,
      id uuid not null,
      sequence bigint generated always as identity,
      revision integer not null,
      kind text not null,
      recorder_id uuid not null references event_members on delete cascade,
      payer_id uuid not null references event_members on delete cascade,
      amount_minor bigint not null check (amount_minor > 0),
      currency text not null,
      split json not null,
      note text not null,
      date date not null,
      primary key (event_id, id)
    );
    create index on expenses (recorder_id);
    create index on expenses (payer_id);

    create table currency_conversions (
      event_id uuid primary key references events on delete cascade,
      conversion json not null
    );
  `);
}

export async function down(db: Knex): Promise<void> {
  await db.raw('drop table currency_conversions, expenses');
}
