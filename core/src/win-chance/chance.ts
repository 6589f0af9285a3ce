/** Probabilities for the first side. They sum to 1. */
export interface Chance {
  win: number;
  halve: number;
  lose: number;
}

/** Returns the certain chance for `outcome`: positive for a win, negative for a loss, 0 for a half. */
export function createCertainChance(outcome: number): Chance {
  return { win: Number(outcome > 0), halve: Number(outcome === 0), lose: Number(outcome < 0) };
}

/** Returns the exact chance of the sign of `lead` after independent contests, each of which moves it by 1, 0 or −1. */
export function convolveChances(lead: number, contestChances: readonly Chance[]): Chance {
  // After n contests, index i is the probability that the lead has changed by i − n.
  const probabilities = new Float64Array(2 * contestChances.length + 1);
  probabilities[0] = 1;
  for (const [contestIndex, { win, halve, lose }] of contestChances.entries()) {
    let oneBelow = 0;
    let twoBelow = 0;
    for (let index = 0; index <= 2 * contestIndex + 2; index++) {
      const current = probabilities[index] ?? 0;
      probabilities[index] = current * lose + oneBelow * halve + twoBelow * win;
      twoBelow = oneBelow;
      oneBelow = current;
    }
  }
  const chance: Chance = { win: 0, halve: 0, lose: 0 };
  for (const [index, probability] of probabilities.entries()) {
    const finalLead = lead + index - contestChances.length;
    if (finalLead > 0) chance.win += probability;
    else if (finalLead === 0) chance.halve += probability;
    else chance.lose += probability;
  }
  return chance;
}
