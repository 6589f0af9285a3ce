import type { Knex } from 'knex';

export async function up(db: Knex): Promise<void> {
  await db.raw(`
    create table users (
      id uuid primary key default gen_random_uuid(),
      username text,
      display_name text not null default '',
      search_text text not null default '',
      handicap_index double precision not null default 0,
      handicap_updated_at timestamptz not null,
      reminder_days integer not null default 14,
      pro_expires_at timestamptz,
      created_at timestamptz not null
    );
    create unique index users_username_key on users (lower(username));

    create table identities (
      provider text not null,
      subject text not null,
      user_id uuid not null references users on delete cascade,
      password_hash text,
      primary key (provider, subject)
    );
    create index on identities (user_id);

    create table sessions (
      id uuid primary key,
      user_id uuid not null references users on delete cascade,
      created_at timestamptz not null
    );
    create index on sessions (user_id);

    create table mailed_codes (
      email text primary key,
      code_hash text not null,
      attempt_count integer not null,
      expires_at timestamptz not null
    );

    create table rate_limits (
      key text primary key,
      hit_count integer not null,
      expires_at timestamptz not null
    );
  `);
}

export async function down(db: Knex): Promise<void> {
  await db.raw('drop table rate_limits, mailed_codes, sessions, identities, users');
}
