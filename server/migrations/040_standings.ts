import type { Knex } from 'knex';

export async function up(db: Knex): Promise<void> {
  await db.raw(`
    -- Both tables are caches that a read rebuilds, so they are unlogged. A row is valid only while
    -- its fingerprint equals that of its current inputs.
    create unlogged table event_standings (
      event_id uuid primary key references events on delete cascade,
      fingerprint text not null,
      leaderboard json not null,
      entries json not null
    );

    create unlogged table event_round_results (
      event_id uuid not null references events on delete cascade,
      fingerprint text not null,
      result json not null,
      primary key (event_id, fingerprint)
    );

    -- These are rewritten after every live score, where compressing them would cost more than folding them.
    alter table event_standings alter leaderboard set storage external, alter entries set storage external;
  `);
}

export async function down(db: Knex): Promise<void> {
  await db.raw('drop table event_round_results, event_standings');
}
