import { getPlayer, type PublicRound } from '../rounds/round';

/** Initials, titles and the common first words of nicknames, none of which names anyone alone. */
const NAME_PREFIX = /^(.|.*[.,]|mrs?|ms|miss|dr|sir|the|big|little|wee|old|young|uncle|aunt|coach|guest|player)$/i;

function getFirstWord(name: string): string {
  return name.split(' ')[0] ?? name;
}

/** Returns "Ann" for "Ann Lee" when nobody else in the round is an Ann, and otherwise the name as typed. */
export function getShortName(round: PublicRound, playerId: string): string {
  const { name } = getPlayer(round, playerId);
  const firstWord = getFirstWord(name);
  const surnameInitial = name.charAt(firstWord.length + 1);
  const hasSurname = surnameInitial !== surnameInitial.toLowerCase();
  const isShared = round.players.some(
    (player) => player.id !== playerId && getFirstWord(player.name).toLowerCase() === firstWord.toLowerCase(),
  );
  return hasSurname && !isShared && !NAME_PREFIX.test(firstWord) ? firstWord : name;
}
