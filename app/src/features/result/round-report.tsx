import { getItem, type PublicRound, type RoundResult } from '@golf/core';
import type { ReactNode } from 'react';
import { Panel } from '../../ui/layout';
import { Section } from '../../ui/section';
import { Scorecard } from '../scorecard/scorecard';
import { MatchBanner } from '../scoring/match-banner';
import { MatchSwing } from '../win-chance/match-swing';

interface RoundReportProps {
  round: PublicRound;
  result: RoundResult;
  /** Sections that need an account, shown above the scorecard. */
  children?: ReactNode;
}

/** The read-only view of a round. It needs no account, so that spectators and guests can use it too. */
export function RoundReport({ round, result, children }: RoundReportProps): ReactNode {
  return (
    <>
      {round.matches.map((match, index) => (
        <Panel key={match.id}>
          <MatchBanner round={round} match={match} matchResult={getItem(result.matches, index)} />
          <MatchSwing round={round} match={match} matchResult={getItem(result.matches, index)} />
        </Panel>
      ))}
      {children}
      <Section title="Scorecard">
        <Scorecard round={round} matchResult={result.matches[0]} />
      </Section>
    </>
  );
}
