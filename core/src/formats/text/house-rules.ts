import { formatCount } from '../../format-text';
import { FORMATS, isNassau, type HandicapMode, type Match } from '../../rounds/match';

const HANDICAP_MODE_TEXTS: Record<HandicapMode, string> = {
  netOffLow: 'Off the low',
  netFull: 'Full handicaps',
  gross: 'Gross',
};
const FLIP_TEXTS = { tenPlus: '10 or more flips', birdie: 'Birdies flip', none: 'No flips' };

/** Lists the stake and the options that a player could not assume, as in "Stake 2 points · Automatic presses". */
export function describeHouseRules(match: Match): string {
  const texts = [`Stake ${formatCount(match.stake, 'point')}`];
  if ('pressRule' in match && isNassau(match)) {
    if (match.pressRule === 'auto2down') texts.push('Automatic presses');
    if (!match.canPressOverall) texts.push('No presses on the overall');
  }
  if (match.format === 'vegas') texts.push(FLIP_TEXTS[match.flip]);
  if (match.format === 'wolf' && match.isLastPlaceWolf) texts.push('Last place is wolf at the end');
  if (match.handicapMode !== FORMATS[match.format].handicapMode) texts.push(HANDICAP_MODE_TEXTS[match.handicapMode]);
  if (match.handicapMode !== 'gross') {
    if (match.allowancePct !== null) texts.push(`${[match.allowancePct].flat().join('/')}% allowance`);
    if (match.rounding === 'whs2024') texts.push('Rounded once');
  }
  if (match.isSide) texts.push('Side match');
  return texts.join(' · ');
}
