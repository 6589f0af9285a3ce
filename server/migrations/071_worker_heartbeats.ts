import type { Knex } from 'knex';

export async function up(db: Knex): Promise<void> {
  await db.raw('create table worker_heartbeats (pool_id text primary key, expires_at timestamptz not null)');
}

export async function down(db: Knex): Promise<void> {
  await db.raw('drop table worker_heartbeats');
}
