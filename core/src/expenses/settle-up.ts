import { getItem, sumNumbers } from '../collections';

/** The search for zero-sum groups visits every subset, so it is limited to this many non-zero balances. */
export const MAX_EXACT_BALANCE_COUNT = 16;

/** Minor units by person. A positive balance is owed money. */
export type Balances = Record<string, number>;

export interface Payment {
  from: string;
  to: string;
  amountMinor: number;
}

interface OpenBalance {
  person: string;
  amountMinor: number;
}

/** Subsets are bit masks over `balances`. `groupCounts` holds the most disjoint zero-sum groups within each. */
function analyzeSubsets(balances: readonly OpenBalance[]): { sums: Float64Array; groupCounts: Uint8Array } {
  const sums = new Float64Array(2 ** balances.length);
  const groupCounts = new Uint8Array(sums.length);
  for (let subset = 1; subset < sums.length; subset++) {
    const highestIndex = 31 - Math.clz32(subset);
    const sum = (sums[subset ^ (1 << highestIndex)] ?? 0) + getItem(balances, highestIndex).amountMinor;
    let maxGroupCount = 0;
    for (let remainingBits = subset; remainingBits !== 0; remainingBits &= remainingBits - 1) {
      const lowestBit = remainingBits & -remainingBits;
      const groupCount = groupCounts[subset ^ lowestBit] ?? 0;
      if (groupCount > maxGroupCount) maxGroupCount = groupCount;
    }
    sums[subset] = sum;
    groupCounts[subset] = maxGroupCount + (sum === 0 ? 1 : 0);
  }
  return { sums, groupCounts };
}

/** Partitions `balances` into the most zero-sum groups. A group of n people settles in n − 1 payments. */
function splitIntoZeroSumGroups(balances: readonly OpenBalance[]): OpenBalance[][] {
  const { sums, groupCounts } = analyzeSubsets(balances);
  const groups: OpenBalance[][] = [];
  let subset = sums.length - 1;
  while (subset !== 0) {
    const startsGroup = sums[subset] === 0;
    if (startsGroup) groups.push([]);
    const remainingGroupCount = (groupCounts[subset] ?? 0) - Number(startsGroup);
    const nextIndex = balances.findIndex(
      (_balance, index) => (subset & (1 << index)) !== 0 && groupCounts[subset ^ (1 << index)] === remainingGroupCount,
    );
    getItem(groups, groups.length - 1).push(getItem(balances, nextIndex));
    subset ^= 1 << nextIndex;
  }
  return groups;
}

/** The largest debtor pays the largest creditor until every balance in `group` is zero. */
function settleGroup(group: readonly OpenBalance[]): Payment[] {
  const balances = group.map((balance) => ({ ...balance }));
  const payments: Payment[] = [];
  while (balances.some((balance) => balance.amountMinor !== 0)) {
    const debtor = balances.reduce((min, balance) => (balance.amountMinor < min.amountMinor ? balance : min));
    const creditor = balances.reduce((max, balance) => (balance.amountMinor > max.amountMinor ? balance : max));
    const amountMinor = Math.min(-debtor.amountMinor, creditor.amountMinor);
    payments.push({ from: debtor.person, to: creditor.person, amountMinor });
    debtor.amountMinor += amountMinor;
    creditor.amountMinor -= amountMinor;
  }
  return payments;
}

function validateAmounts(amounts: readonly number[]): void {
  if (!amounts.every(Number.isInteger)) throw new RangeError('balances must be integer minor units');
  const totalCredit = sumNumbers(amounts.filter((amount) => amount > 0));
  const totalDebt = -sumNumbers(amounts.filter((amount) => amount < 0));
  if (!Number.isSafeInteger(totalCredit)) throw new RangeError('balances exceed Number.MAX_SAFE_INTEGER in total');
  if (totalCredit !== totalDebt) throw new RangeError(`balances must sum to 0, not ${totalCredit - totalDebt}`);
}

/**
 * Returns the payments that bring every balance to zero, largest first. They are the fewest possible for up to
 * `MAX_EXACT_BALANCE_COUNT` non-zero balances. Throws a `RangeError` unless `balances` are integers that sum to zero.
 */
export function settleUp(balances: Readonly<Balances>): Payment[] {
  validateAmounts(Object.values(balances));
  const openBalances = Object.entries(balances)
    .map(([person, amountMinor]) => ({ person, amountMinor }))
    .filter((balance) => balance.amountMinor !== 0);
  const groups = openBalances.length <= MAX_EXACT_BALANCE_COUNT ? splitIntoZeroSumGroups(openBalances) : [openBalances];
  return groups.flatMap(settleGroup).sort((left, right) => right.amountMinor - left.amountMinor);
}
