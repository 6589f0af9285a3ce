import type { Knex } from 'knex';

export async function up(db: Knex): Promise<void> {
  await db.raw(`
    -- A withdrawn notification keeps its key, with a null title and body, so that it is never delivered twice.
    create table notifications (
      id bigint primary key generated always as identity,
      user_id uuid not null references users on delete cascade,
      key text not null,
      title text,
      body text,
      path text not null,
      named_user_id uuid references users on delete cascade,
      created_at timestamptz not null,
      is_delivered boolean not null default false,
      is_read boolean not null default false,
      unique (user_id, key)
    );
    create index on notifications (user_id, id desc);
    create index on notifications (user_id) where not is_read;
    create index on notifications (named_user_id) where named_user_id is not null;

    create table devices (
      session_id uuid primary key references sessions on delete cascade,
      registered_at timestamptz not null
    );

    -- The notifications that each device has yet to fetch.
    create table notification_deliveries (
      session_id uuid not null references devices on delete cascade,
      notification_id bigint not null references notifications on delete cascade,
      expires_at timestamptz not null,
      primary key (session_id, notification_id)
    );
    create index on notification_deliveries (notification_id);

    alter table users add column handicap_reminded_at timestamptz;
  `);
}

export async function down(db: Knex): Promise<void> {
  await db.raw(`
    alter table users drop column handicap_reminded_at;
    drop table notification_deliveries, devices, notifications;
  `);
}
