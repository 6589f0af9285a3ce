/** Play the live round and the final round. `free` never subscribed, and `lapsed` no longer does. */
export const PLAYERS = ['owner', 'player', 'free', 'lapsed'];
export const ORGANIZERS = ['owner', 'organizer'];
/** Of the event's members, only `player` plays its started round. */
export const MEMBERS = [...ORGANIZERS, 'player', 'member'];
/** `friend` and `blocked` are the owner's. `stranger` subscribes, so that no refusal of theirs is about payment. */
export const ACCOUNTS = [...new Set([...PLAYERS, ...MEMBERS]), 'formerMember', 'friend', 'blocked', 'stranger'];
export const SUBSCRIBERS = ['owner', 'player', 'blocked', 'stranger'];
/** `spectator` sends no token, `guest` sends a personal link's token, and `signedOut` sends a revoked one. */
export const EVERYONE = [...ACCOUNTS, 'spectator', 'guest', 'signedOut'];
export const NOBODY = [];

export function listAccountsExcept(...roles) {
  return ACCOUNTS.filter((role) => !roles.includes(role));
}
