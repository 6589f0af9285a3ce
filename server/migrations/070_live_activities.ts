import type { Knex } from 'knex';

export async function up(db: Knex): Promise<void> {
  await db.raw(`
    -- A phone shows one Live Activity at a time, and it ends with the session.
    create table live_activities (
      session_id uuid primary key references sessions on delete cascade,
      round_id uuid not null references rounds,
      push_token text not null,
      sent_content json,
      sent_timestamp double precision not null default 0
    );
    create index on live_activities (round_id);
  `);
}

export async function down(db: Knex): Promise<void> {
  await db.raw('drop table live_activities');
}
