import type { Knex } from 'knex';

export async function up(db: Knex): Promise<void> {
  await db.raw(`
    alter table event_members add column merged_into_id uuid references event_members;
    create index on event_members (merged_into_id) where merged_into_id is not null;
  `);
}

export async function down(db: Knex): Promise<void> {
  await db.raw('alter table event_members drop column merged_into_id');
}
