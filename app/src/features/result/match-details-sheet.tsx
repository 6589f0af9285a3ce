import { describeHouseRules, describeLineup, getMatchTitle } from '@golf/core';
import type { ReactNode } from 'react';
import { Panel } from '../../ui/layout';
import { Section } from '../../ui/section';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { MatchBanner } from '../scoring/match-banner';
import type { MatchViewProps } from '../scoring/match-status';
import { StrokesPreview } from '../setup/strokes-preview';
import { MatchSwing } from '../win-chance/match-swing';
import { MatchBreakdown } from './match-breakdown';

interface MatchDetailsSheetProps extends MatchViewProps {
  onClose(): void;
  /** Actions for those who may edit the round. */
  children?: ReactNode;
}

export function MatchPanel({
  round,
  matchResult,
  onPress,
}: MatchViewProps & { onPress?(matchId: string): void }): ReactNode {
  return (
    <Panel>
      <MatchBanner round={round} matchResult={matchResult} onPress={onPress} />
      <MatchSwing round={round} matchResult={matchResult} />
    </Panel>
  );
}

export function MatchDetailsSheet({ round, matchResult, onClose, children }: MatchDetailsSheetProps): ReactNode {
  const { match } = matchResult;
  return (
    <Sheet title={getMatchTitle(match)} onClose={onClose}>
      <MatchPanel round={round} matchResult={matchResult} />
      <MatchBreakdown round={round} matchResult={matchResult} />
      <Section title="Terms">
        {'sides' in match && <Text>{describeLineup(round, match)}</Text>}
        <Text color="textMuted">{describeHouseRules(match)}</Text>
        <StrokesPreview round={round} matchResult={matchResult} />
      </Section>
      {children}
    </Sheet>
  );
}
