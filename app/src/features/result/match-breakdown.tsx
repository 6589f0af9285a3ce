import { describeBet, explainHoles, explainStandingHoles, formatStandingTotal, getBetTitle } from '@golf/core';
import { getPlayerNames, isScoredToPar, joinNames, sliceBetHoles } from '@golf/core';
import type { Match, PublicRound, RankedResult, RankedStanding, Standing } from '@golf/core';
import type { ReactNode } from 'react';
import { Disclosure } from '../../ui/disclosure';
import { Column, Row } from '../../ui/layout';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import type { MatchViewProps } from '../scoring/match-status';
import { HoleReasonList } from './hole-reason-list';

interface StandingHolesProps {
  round: PublicRound;
  matchResult: RankedResult;
  standing: RankedStanding;
}

function getStandingTitle(round: PublicRound, { rank, playerIds }: Standing): string {
  return `${rank}. ${joinNames(getPlayerNames(round, playerIds))}`;
}

function describeProgress(match: Match, { isWithdrawn, hasPickUp, holesPlayed }: RankedStanding): string {
  if (isWithdrawn) return `Withdrawn after ${holesPlayed}`;
  return `Thru ${holesPlayed}${hasPickUp && isScoredToPar(match) ? ' · a pick-up ranks this card below full ones' : ''}`;
}

function StandingHoles({ round, matchResult, standing }: StandingHolesProps): ReactNode {
  return <HoleReasonList holes={explainStandingHoles(round, matchResult, standing)} />;
}

/** A match's bets or standings, down to the reason for each hole. */
export function MatchBreakdown({ round, matchResult }: MatchViewProps): ReactNode {
  const renderTotal = ({ total }: Standing): ReactNode => (
    <Text variant="heading">{formatStandingTotal(matchResult.match, total)}</Text>
  );
  if (matchResult.kind === 'ranked') {
    return (
      <Section title="Leaderboard">
        {matchResult.standings.map((standing) => (
          <Disclosure
            key={standing.playerIds[0]}
            title={getStandingTitle(round, standing)}
            summary={describeProgress(matchResult.match, standing)}
            trailing={renderTotal(standing)}
          >
            <StandingHoles round={round} matchResult={matchResult} standing={standing} />
          </Disclosure>
        ))}
      </Section>
    );
  }

  const holes = explainHoles(round, matchResult);
  if (matchResult.kind === 'matchPlay' && matchResult.bets.length > 1) {
    const { match, bets } = matchResult;
    return (
      <Section title="Bets">
        {bets.map((bet) => (
          <Disclosure
            key={`${bet.segment}:${bet.startHole}`}
            title={getBetTitle(match, bet)}
            summary={describeBet(round, matchResult, bet)}
          >
            <HoleReasonList holes={sliceBetHoles(holes, bet)} />
          </Disclosure>
        ))}
      </Section>
    );
  }
  return (
    <>
      {'standings' in matchResult && (
        <Section title="Leaderboard">
          {matchResult.standings.map((standing) => (
            <Row key={standing.playerIds[0]} accessible>
              <Column isFlexible>
                <Text variant="bodyStrong">{getStandingTitle(round, standing)}</Text>
              </Column>
              {renderTotal(standing)}
            </Row>
          ))}
        </Section>
      )}
      <Section title="Hole by hole">
        <HoleReasonList
          holes={
            matchResult.kind === 'matchPlay' ? matchResult.bets.flatMap((bet) => sliceBetHoles(holes, bet)) : holes
          }
        />
      </Section>
    </>
  );
}
