import type { Knex } from 'knex';

export async function up(db: Knex): Promise<void> {
  await db.raw(`
    -- What each round contributes to a person's rivalries. person_id is a user id or a guest id.
    -- Joining two people's rows gives their meetings, so a round stores one row a player instead of one a pair.
    create table rivalry_entries (
      person_id uuid not null,
      round_id uuid not null references rounds,
      round_date date not null,
      round_sequence bigint not null,
      course_name text not null,
      entry json not null,
      -- The entry's team and rank in each of the round's matches, null where it has none, for counting wins in SQL.
      teams smallint[] not null,
      ranks smallint[] not null,
      primary key (person_id, round_id)
    );
    create index on rivalry_entries (round_id);
  `);
}

export async function down(db: Knex): Promise<void> {
  await db.raw('drop table rivalry_entries');
}
