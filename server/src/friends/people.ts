import { ApiError, normalizeSearchText, type AccountPerson, type Person } from '@golf/core';
import type { Knex } from 'knex';
import { queryRows } from '../database/query';

const RECENT_ROUND_COUNT = 100;
const MAX_GUEST_COUNT = 200;
const MAX_SEARCH_RESULT_COUNT = 20;
const SEARCH_ORDER = 'is_exact desc, relationship is null, search_text';

/** The rows that `ACCOUNT_JSON` reads, as `:userId` sees them. */
const ACCOUNT_TABLES = `users left join relationships on relationships.user_id = :userId and other_id = users.id`;

const ACCOUNT_JSON = `json_build_object(
  'type', 'account', 'id', users.id, 'name', display_name, 'username', username,
  'handicapIndex', case when relationship = 'friend' then handicap_index end,
  'relationship', coalesce(relationship, 'none'))`;

const GUEST_JSON = `json_build_object(
  'type', 'guest', 'id', guests.id, 'name', name, 'handicapIndex', handicap_index,
  'isOwnGuest', host_id is not distinct from :userId)`;

const IS_NOT_BLOCKED = `users.id not in (
  select blocked_id from blocks where blocker_id = :userId
  union all select blocker_id from blocks where blocked_id = :userId)`;

export function createPersonNotFoundError(): ApiError {
  return new ApiError('notFound', 'We couldn’t find that player.');
}

/**
 * Lists the accounts that have a relationship with the user, the accounts in the user's recent
 * rounds, and the user's unclaimed guests. Those played with most recently come first.
 */
export async function listPeople(db: Knex, userId: string): Promise<Person[]> {
  const rows = await queryRows<{ person: Person }>(
    db,
    `with recent_rounds as (
       select round_id from round_members where user_id = :userId and not is_hidden
       order by round_date desc, round_sequence desc limit ${RECENT_ROUND_COUNT}
     ), known_accounts as (
       select id, max(round_date) as last_date from (
         select user_id as id, round_date from round_members join recent_rounds using (round_id)
         union all select other_id, null from relationships where user_id = :userId
       ) as appearances where id <> :userId group by id
     )
     select ${ACCOUNT_JSON} as person, last_date, display_name as name
     from ${ACCOUNT_TABLES} join known_accounts on known_accounts.id = users.id
     where username is not null and (relationship = 'blocked' or ${IS_NOT_BLOCKED})
     union all (
       select ${GUEST_JSON}, max(round_date) as last_date, name
       from guests join guest_rounds on guest_id = guests.id
       where host_id = :userId and claimed_by is null
       group by guests.id order by last_date desc limit ${MAX_GUEST_COUNT}
     )
     order by last_date desc nulls last, name`,
    { userId },
  );
  return rows.map((row) => row.person);
}

/** Each word of `text` must start a word of the name or username. An exact username comes first, then people the user knows. */
export async function searchAccounts(db: Knex, userId: string, text: string): Promise<AccountPerson[]> {
  // Normalized words hold only letters and digits, so they cannot contain a tsquery operator.
  const words = normalizeSearchText(text).split(' ').filter(Boolean);
  // The JSON is built after the limit, because one letter matches thousands of accounts.
  const rows = await queryRows<{ person: AccountPerson }>(
    db,
    `with best_matches as (
       select users.id, lower(username) = :username as is_exact from ${ACCOUNT_TABLES}
       where users.id <> :userId and ${IS_NOT_BLOCKED}
         and (lower(username) = :username or search_words @@ cast(:prefixQuery as tsquery))
       order by ${SEARCH_ORDER} limit ${MAX_SEARCH_RESULT_COUNT}
     )
     select ${ACCOUNT_JSON} as person from ${ACCOUNT_TABLES} join best_matches on best_matches.id = users.id
     order by ${SEARCH_ORDER}`,
    {
      userId,
      username: text.replace(/^@/, '').toLowerCase(),
      prefixQuery: words.length > 0 ? words.map((word) => `${word}:*`).join(' & ') : null,
    },
  );
  return rows.map((row) => row.person);
}

/** Returns an account, or a guest whom the user hosts or has played with. A claimed guest's id gives the account. */
export async function getPerson(db: Knex, userId: string, personId: string): Promise<Person> {
  const [row] = await queryRows<{ person: Person }>(
    db,
    `select ${ACCOUNT_JSON} as person from ${ACCOUNT_TABLES}
     where username is not null
       and users.id = coalesce((select claimed_by from guests where id = :personId), :personId)
     union all
     select ${GUEST_JSON} from guests
     where id = :personId and claimed_by is null and (host_id = :userId or exists (
       select from guest_rounds join round_members using (round_id) where guest_id = :personId and user_id = :userId))`,
    { userId, personId },
  );
  if (!row) throw createPersonNotFoundError();
  return row.person;
}
