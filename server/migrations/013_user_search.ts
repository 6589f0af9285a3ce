import type { Knex } from 'knex';

export async function up(db: Knex): Promise<void> {
  await db.raw(`
    alter table users add column search_words tsvector
      generated always as (array_to_tsvector(string_to_array(search_text, ' '))) stored;
    create index on users using gin (search_words);
  `);
}

export async function down(db: Knex): Promise<void> {
  await db.raw('alter table users drop column search_words');
}
