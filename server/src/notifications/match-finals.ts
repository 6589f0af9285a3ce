import { getItem, getMatchPlayerIds, getMatchTitle, getPlayer } from '@golf/core';
import type { Knex } from 'knex';
import type { RoundChange, ScoredRound } from '../feature';
import type { Services } from '../services';
import { createNotifications, withdrawNotifications, type NewNotification } from './create-notification';

/** Returns a notification for each account in each final match, by user id and match id. */
function indexMatchFinals(scoredRound: ScoredRound | null): Map<string, NewNotification> {
  const notifications = new Map<string, NewNotification>();
  if (!scoredRound) return notifications;
  const { round, result } = scoredRound;
  for (const [index, match] of round.matches.entries()) {
    const { isFinal, isVoid, headline } = getItem(result.matches, index);
    if (!isFinal || isVoid) continue;
    for (const userId of getMatchPlayerIds(match).flatMap((playerId) => getPlayer(round, playerId).userId ?? [])) {
      notifications.set(`${userId}:${match.id}`, {
        userId,
        key: `matchFinal:${round.id}:${match.id}`,
        title: headline,
        body: `${getMatchTitle(match)} at ${round.courseName}`,
        path: `/round/${round.id}`,
      });
    }
  }
  return notifications;
}

/** Keeps the inbox equal to the round's final results: a correction rewrites an item, and a reopening or deletion withdraws it. */
export async function updateMatchFinals(
  services: Services,
  trx: Knex.Transaction,
  { before, after }: RoundChange,
): Promise<void> {
  const previousFinals = indexMatchFinals(before);
  const currentFinals = indexMatchFinals(after);
  const removedFinals = [...previousFinals].flatMap(([id, previous]) => (currentFinals.has(id) ? [] : previous));
  const changedFinals = [...currentFinals].flatMap(([id, current]) => {
    const previous = previousFinals.get(id);
    return previous?.title === current.title && previous.body === current.body ? [] : current;
  });
  await withdrawNotifications(trx, removedFinals);
  await createNotifications(services, trx, changedFinals);
}
