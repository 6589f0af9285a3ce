import type { Knex } from 'knex';

export async function up(db: Knex): Promise<void> {
  await db.raw(`
    create table scorecard_uploads (
      id uuid primary key,
      user_id uuid not null references users on delete cascade,
      purpose text not null,
      image_key text not null,
      status text not null,
      reading jsonb,
      created_at timestamptz not null,
      deadline_at timestamptz not null
    );
    create index on scorecard_uploads (user_id);
  `);
}

export async function down(db: Knex): Promise<void> {
  await db.raw('drop table scorecard_uploads');
}
