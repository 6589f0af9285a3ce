import { getItem, getPlayerNames, joinNames, listWinChances } from '@golf/core';
import type { MatchPlayResult, PublicRound } from '@golf/core';
import type { ReactNode } from 'react';
import { BalanceChart } from '../../ui/balance-chart';

interface SwingChartProps {
  round: PublicRound;
  matchResult: MatchPlayResult;
  height: number;
}

function formatPercentage(chance: number): string {
  return `${Math.round(chance * 100)}%`;
}

/** The win chance from the first tee to the last hole counted, for a `band` background. */
export function SwingChart({ round, matchResult, height }: SwingChartProps): ReactNode {
  const chances = listWinChances(round, matchResult);
  const nameSide = (sideIndex: number): string =>
    joinNames(getPlayerNames(round, getItem(matchResult.match.sides, sideIndex)));
  const range = `between ${formatPercentage(Math.min(...chances))} and ${formatPercentage(Math.max(...chances))}`;
  return (
    <BalanceChart
      title="Win chance"
      topName={nameSide(0)}
      bottomName={nameSide(1)}
      values={chances.map((chance) => 2 * chance - 1)}
      stepCount={round.holes.length}
      height={height}
      label={`Match swing: the win chance of ${nameSide(0)} began at ${formatPercentage(getItem(chances, 0))} and moved ${range}`}
    />
  );
}
