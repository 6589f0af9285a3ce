import type { Knex } from 'knex';

export async function up(db: Knex): Promise<void> {
  await db.raw(`
    -- A row exists from the moment that a round first has a final match.
    create table round_stories (
      round_id uuid primary key references rounds,
      first_final_at timestamptz not null,
      -- Stays true when the round leaves its event, so that its stories stay readable.
      is_covered_by_event boolean not null,
      round_version integer not null,
      -- Null until the stories of round_version are written.
      stories json,
      generated_at timestamptz
    );
  `);
}

export async function down(db: Knex): Promise<void> {
  await db.raw('drop table round_stories');
}
