import {
  describeRoundWinner,
  hasOverallWinner,
  sortResultsForPlayer,
  type Ending,
  type PublicRound,
  type RoundResult,
} from '@golf/core';
import Flag from 'lucide-react-native/icons/flag';
import Trophy from 'lucide-react-native/icons/trophy';
import { useState, type ReactNode } from 'react';
import { Banner } from '../../ui/banner';
import { Icon } from '../../ui/icon';
import { Column, Panel, Row } from '../../ui/layout';
import { Section } from '../../ui/section';
import { getHeadlineVariant, Text } from '../../ui/text';
import { RoundScorecard } from '../scorecard/round-scorecard';
import { MatchRow } from '../scoring/match-banner';
import { createMatchStatus } from '../scoring/match-status';
import { MatchDetailsSheet, MatchPanel } from './match-details-sheet';
import { PointsTable } from './points-table';

const MAX_MATCH_PANELS = 3;
const ENDING_MESSAGES: Record<Ending, string> = {
  settle: 'Ended early and settled as it stood.',
  void: 'Ended early. Whatever was undecided pays nothing.',
};

interface RoundReportProps {
  round: PublicRound;
  result: RoundResult;
  /** The player whose matches and group come first. */
  playerId?: string | null;
  /** Sections that need an account, shown above the scorecard. */
  children?: ReactNode;
}

function WinnerPanel({ round, result }: RoundReportProps): ReactNode {
  const headline = describeRoundWinner(round, result);
  return (
    <Panel isPadded fill="bandRaised">
      <Column gap="xs">
        <Row>
          <Icon glyph={Trophy} color="accent" />
          <Text variant="label" color="accent">
            Across {result.matches.length} games
          </Text>
        </Row>
        <Text variant={getHeadlineVariant(headline)} color="onBand" role="heading" aria-level={2}>
          {headline}
        </Text>
      </Column>
    </Panel>
  );
}

function MatchPanels({ round, result, playerId }: RoundReportProps): ReactNode {
  const [openMatchId, setOpenMatchId] = useState<string | null>(null);
  const matchResults = sortResultsForPlayer(result.matches, playerId ?? null);
  const openResult = matchResults.find(({ match }) => match.id === openMatchId);
  if (matchResults.length === 0) return null;
  return (
    <Column>
      {matchResults.slice(0, MAX_MATCH_PANELS).map((matchResult) => (
        <MatchPanel key={matchResult.match.id} round={round} matchResult={matchResult} onPress={setOpenMatchId} />
      ))}
      {matchResults.length > MAX_MATCH_PANELS && (
        <Panel>
          {matchResults.slice(MAX_MATCH_PANELS).map((matchResult) => (
            <MatchRow
              key={matchResult.match.id}
              matchId={matchResult.match.id}
              status={createMatchStatus(round, matchResult)}
              onPress={setOpenMatchId}
            />
          ))}
        </Panel>
      )}
      {openResult && <MatchDetailsSheet round={round} matchResult={openResult} onClose={() => setOpenMatchId(null)} />}
    </Column>
  );
}

/** The read-only view of a round. It needs no account, so that spectators and guests can use it too. */
export function RoundReport({ round, result, playerId = null, children }: RoundReportProps): ReactNode {
  const arePointsFirst = hasOverallWinner(result);
  return (
    <>
      {arePointsFirst && <WinnerPanel round={round} result={result} />}
      {arePointsFirst && <PointsTable round={round} result={result} />}
      <MatchPanels round={round} result={result} playerId={playerId} />
      <Banner icon={Flag} message={round.ending && ENDING_MESSAGES[round.ending]} />
      {!arePointsFirst && <PointsTable round={round} result={result} />}
      {children}
      <Section title="Scorecard">
        <RoundScorecard round={round} result={result} playerId={playerId} />
      </Section>
    </>
  );
}
