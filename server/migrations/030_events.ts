import type { Knex } from 'knex';

export async function up(db: Knex): Promise<void> {
  await db.raw(`
    create table events (
      id uuid primary key,
      version integer not null default 1,
      settings json not null,
      settings_revision integer not null default 1,
      invitation_token text not null unique,
      created_at timestamptz not null,
      finished_at timestamptz
    );

    create table event_teams (
      id uuid primary key,
      event_id uuid not null references events on delete cascade,
      sequence bigint generated always as identity,
      name text not null,
      color text not null
    );
    create index on event_teams (event_id);

    -- An account's name comes from its profile, and so does its handicap index while handicap_index is null.
    create table event_members (
      id uuid primary key,
      event_id uuid not null references events on delete cascade,
      sequence bigint generated always as identity,
      user_id uuid references users on delete set null,
      guest_id uuid,
      name text not null default '',
      handicap_index double precision,
      role text not null default 'player',
      team_id uuid references event_teams on delete set null,
      tee_name text,
      has_left boolean not null default false,
      unique (event_id, user_id),
      unique (guest_id, event_id)
    );
    create index on event_members (user_id);
    create index on event_members (team_id);

    -- A removed plan keeps its row, because a phone without a connection may already have started its round.
    create table event_rounds (
      id uuid primary key,
      event_id uuid not null references events on delete cascade,
      sequence bigint generated always as identity,
      round_id uuid not null unique default gen_random_uuid(),
      round_status text,
      revision integer not null,
      date date not null,
      is_skipped boolean not null,
      is_removed boolean not null default false,
      plan jsonb not null
    );
    create index on event_rounds (event_id, date);
    create index on event_rounds using gin ((plan -> 'substitutes') jsonb_path_ops);

    create table event_join_requests (
      id uuid primary key default gen_random_uuid(),
      event_id uuid not null references events on delete cascade,
      user_id uuid not null references users on delete cascade,
      status text not null,
      created_at timestamptz not null,
      unique (event_id, user_id)
    );
    create index on event_join_requests (user_id);
  `);
}

export async function down(db: Knex): Promise<void> {
  await db.raw('drop table event_join_requests, event_rounds, event_members, event_teams, events');
}
