import type { Knex } from 'knex';

/** About 10 km, as a chord of the unit sphere. */
const MAX_DUPLICATE_DISTANCE = 0.0016;

/**
 * Hides the directory's repeated entries from search: those with one name, one location and no conflicting par.
 * Repeats often have a wrong state, so the entry that stays is from the most frequent and most recent state, with the
 * fullest card. An entry that has a tee always stays.
 */
export async function markDuplicateCourses(db: Knex): Promise<void> {
  await db.raw(`
    with entries as (
      select id, name, search_text, unit_vector, pars,
        row(
          count(*) over same_state,
          max(directory_updated_at) over same_state,
          cardinality(array_remove(pars || hole_handicaps, null)),
          id
        ) as rank
      from courses where directory_updated_at is not null
      window same_state as (partition by search_text)
    ), duplicates as (
      select distinct entry.id from entries as entry join entries as other using (name)
      where other.rank > entry.rank
        and coalesce(other.unit_vector <-> entry.unit_vector < ${MAX_DUPLICATE_DISTANCE}, other.search_text = entry.search_text)
        and not exists (select from unnest(entry.pars, other.pars) as hole (par, other_par) where par <> other_par)
        and not exists (select from tees where course_id = entry.id)
    )
    update courses set is_duplicate = duplicates.id is not null
    from entries left join duplicates using (id)
    where courses.id = entries.id and is_duplicate <> (duplicates.id is not null)
  `);
}
