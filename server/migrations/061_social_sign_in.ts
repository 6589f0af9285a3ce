import type { Knex } from 'knex';

export async function up(db: Knex): Promise<void> {
  await db.raw(`
    alter table identities add column refresh_token text;
    create unique index identities_user_provider_key on identities (user_id, provider);

    create table sign_in_nonces (
      nonce_hash text primary key,
      expires_at timestamptz not null
    );
  `);
}

export async function down(db: Knex): Promise<void> {
  await db.raw(`
    drop table sign_in_nonces;
    drop index identities_user_provider_key;
    alter table identities drop column refresh_token;
  `);
}
