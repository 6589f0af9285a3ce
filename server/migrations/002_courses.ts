import type { Knex } from 'knex';

export async function up(db: Knex): Promise<void> {
  await db.raw(`
    create extension if not exists pg_trgm;

    create table courses (
      id uuid primary key,
      name text not null,
      city text not null,
      search_text text not null,
      source text not null,
      created_by uuid references users on delete cascade
    );
    create index on courses using gin (search_text gin_trgm_ops);
    create index on courses (created_by);

    create table tees (
      course_id uuid not null references courses on delete cascade,
      id uuid not null,
      name text not null,
      rating double precision not null,
      slope integer not null,
      pars integer[] not null,
      hole_handicaps integer[] not null,
      primary key (course_id, id)
    );
  `);
}

export async function down(db: Knex): Promise<void> {
  await db.raw('drop table tees, courses');
}
