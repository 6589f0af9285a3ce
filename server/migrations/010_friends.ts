import type { Knex } from 'knex';

export async function up(db: Knex): Promise<void> {
  await db.raw(`
    create table friendships (
      id uuid primary key default gen_random_uuid(),
      requester_id uuid not null references users on delete cascade,
      addressee_id uuid not null references users on delete cascade,
      status text not null check (status in ('pending', 'accepted', 'declined')),
      created_at timestamptz not null,
      check (requester_id <> addressee_id)
    );
    create unique index on friendships (least(requester_id, addressee_id), greatest(requester_id, addressee_id));
    create index on friendships (requester_id);
    create index on friendships (addressee_id);

    create table blocks (
      blocker_id uuid not null references users on delete cascade,
      blocked_id uuid not null references users on delete cascade,
      primary key (blocker_id, blocked_id)
    );
    create index on blocks (blocked_id);

    -- How user_id sees other_id. A pair has a friendship or a block, never both.
    -- A declined request still looks pending to its sender.
    create view relationships (user_id, other_id, relationship) as
      select requester_id, addressee_id, case status when 'accepted' then 'friend' else 'requestSent' end
      from friendships
      union all
      select addressee_id, requester_id, case status when 'accepted' then 'friend' else 'requestReceived' end
      from friendships where status <> 'declined'
      union all
      select blocker_id, blocked_id, 'blocked' from blocks;

    create table reports (
      id uuid primary key,
      reporter_id uuid references users on delete set null,
      reported_id uuid not null references users on delete cascade,
      -- The display name and username at the time of the report.
      reported_name text not null,
      reason text not null,
      details text not null,
      created_at timestamptz not null,
      resolved_at timestamptz
    );
    create index on reports (reporter_id);
    create index on reports (reported_id);

    -- The operator's queue.
    create view open_reports as
      select reports.id, reports.created_at, users.username as reporter, reported_id, reported_name, reason, details
      from reports left join users on users.id = reporter_id
      where resolved_at is null
      order by reports.created_at;
  `);
}

export async function down(db: Knex): Promise<void> {
  await db.raw('drop view open_reports, relationships; drop table reports, blocks, friendships');
}
