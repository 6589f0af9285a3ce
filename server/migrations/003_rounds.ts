import type { Knex } from 'knex';

export async function up(db: Knex): Promise<void> {
  await db.raw(`
    -- A deleted round keeps its row as a tombstone, with a null state.
    create table rounds (
      id uuid primary key,
      sequence bigint generated always as identity,
      version integer not null,
      event_id uuid,
      invitation_token text unique,
      state json,
      summary json,
      updated_at timestamptz not null
    );
    create index on rounds (event_id) where event_id is not null;
    -- Keeps a compressed four-player round in its row. In the TOAST table, each score would replace several more rows.
    alter table rounds alter state set storage main, alter summary set storage main;

    -- The owner and the account players of each round, with the columns that their lists sort and filter by.
    create table round_members (
      round_id uuid not null references rounds,
      user_id uuid not null references users on delete cascade,
      is_hidden boolean not null default false,
      round_date date not null,
      round_sequence bigint not null,
      primary key (round_id, user_id)
    );
    create index on round_members (user_id, is_hidden, round_date desc, round_sequence desc);

    -- A batch records its ops before it creates their round, so the foreign key is checked on commit.
    create table round_ops (
      round_id uuid not null references rounds initially deferred,
      id uuid not null,
      status text not null,
      reason text,
      primary key (round_id, id)
    );

    create table follow_codes (
      code text primary key,
      target_type text not null,
      target_id uuid not null,
      expires_at timestamptz,
      unique (target_id, target_type)
    );
  `);
}

export async function down(db: Knex): Promise<void> {
  await db.raw('drop table follow_codes, round_ops, round_members, rounds');
}
