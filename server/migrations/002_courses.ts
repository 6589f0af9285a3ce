import type { Knex } from 'knex';

export async function up(db: Knex): Promise<void> {
  await db.raw(`
    create extension if not exists pg_trgm;
    create extension if not exists cube;

    -- Straight-line distances between points on the unit sphere sort as great-circle distances do.
    create function to_unit_vector(latitude double precision, longitude double precision) returns cube
      language sql immutable strict
      return cube(array[cosd(latitude) * cosd(longitude), cosd(latitude) * sind(longitude), sind(latitude)]);

    create table courses (
      id uuid primary key,
      name text not null,
      city text not null,
      region text not null default '',
      search_text text not null,
      search_vector tsvector generated always as (array_to_tsvector(string_to_array(search_text, ' '))) stored,
      latitude double precision,
      longitude double precision,
      unit_vector cube generated always as (to_unit_vector(latitude, longitude)) stored,
      total_par integer,
      pars integer[] not null default array_fill(null::integer, array[18]),
      hole_handicaps integer[] not null default array_fill(null::integer, array[18]),
      source text not null,
      directory_updated_at timestamptz,
      is_duplicate boolean not null default false,
      -- Null once the course service has answered.
      tee_lookup_due_at timestamptz default '-infinity',
      created_by uuid references users on delete cascade,
      is_shared boolean not null default false
    );
    create index on courses using gin (search_vector) with (fastupdate = off)
      where created_by is null and not is_duplicate;
    create index on courses using gist (unit_vector) where unit_vector is not null and not is_duplicate;
    create index on courses (created_by) where created_by is not null;

    -- Every word of every search_text, for correcting typos.
    create table course_words (word text collate "C" primary key);

    create table tees (
      course_id uuid not null references courses on delete cascade,
      id uuid not null,
      name text not null,
      rating double precision,
      slope integer,
      pars integer[] not null,
      hole_handicaps integer[] not null,
      created_by uuid references users on delete cascade,
      is_shared boolean not null default false,
      primary key (course_id, id)
    );
    create index on tees (created_by) where created_by is not null;
  `);
}

export async function down(db: Knex): Promise<void> {
  await db.raw('drop table tees, course_words, courses; drop function to_unit_vector');
}
