import type { Knex } from 'knex';

export async function up(db: Knex): Promise<void> {
  await db.raw(`
    -- A row outlives its host, so that nobody else can register the id and claim the history.
    create table guests (
      id uuid primary key,
      host_id uuid references users on delete set null,
      name text not null,
      handicap_index double precision not null,
      -- The guest id that the host asked for and was not allowed to use.
      copied_from_id uuid,
      claimed_by uuid references users on delete cascade
    );
    create index on guests (host_id);
    create index on guests (claimed_by) where claimed_by is not null;

    create table guest_rounds (
      guest_id uuid not null references guests on delete cascade,
      round_id uuid not null references rounds,
      round_date date not null,
      primary key (guest_id, round_id)
    );
    create index on guest_rounds (round_id);

    -- A personal link ends with its round's follow code, which is never revived.
    create table guest_links (
      token text primary key,
      follow_code text not null references follow_codes on delete cascade,
      round_id uuid not null references rounds,
      player_id uuid not null,
      issuer_id uuid not null references users on delete cascade,
      unique (round_id, player_id, issuer_id)
    );
    create index on guest_links (follow_code);
    create index on guest_links (issuer_id);

    create table guest_claim_links (
      token text primary key,
      guest_id uuid not null unique references guests on delete cascade,
      expires_at timestamptz not null
    );
  `);
}

export async function down(db: Knex): Promise<void> {
  await db.raw('drop table guest_claim_links, guest_links, guest_rounds, guests');
}
