import type { EventTeam, FeaturedRound, Leaderboard } from '@golf/core';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Banner } from '../../ui/banner';
import { Icon } from '../../ui/icon';
import { Column, Panel } from '../../ui/layout';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { CupRace } from './cup-race';
import { findChanceNote } from './cup-text';
import { MatchLine } from './match-line';
import { PlayStateTag } from './play-state-tag';
import { getMemberTableTitle } from './row-text';
import { StandingsTable } from './standings-table';

interface LeaderboardViewProps {
  leaderboard: Leaderboard;
  onOpenRound(roundId: string): void;
  onOpenRow?(rowId: string): void;
}

interface RoundMatchesProps extends Pick<LeaderboardViewProps, 'onOpenRound'> {
  round: FeaturedRound;
  teams: readonly EventTeam[];
}

const styles = StyleSheet.create({
  band: { paddingHorizontal: SPACING.md },
  note: { marginTop: -SPACING.lg },
  link: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', marginVertical: -SPACING.sm },
});

function RoundMatches({ round, teams, onOpenRound }: RoundMatchesProps): ReactNode {
  const { roundId } = round;
  return (
    <Section title={`${round.label} · ${round.courseName}`} accessory={<PlayStateTag state={round.state} />}>
      <Panel isPadded fill="band" style={styles.band}>
        <Column gap="xs">
          {round.matches.map((match) => (
            <MatchLine key={match.id} match={match} teams={teams} />
          ))}
        </Column>
        {roundId !== null && (
          <Touchable onPress={() => onOpenRound(roundId)} style={styles.link}>
            <Text variant="bodyStrong" color="onBand">
              {round.label} scorecard
            </Text>
            <Icon glyph={ChevronRight} color="onBand" size={18} />
          </Touchable>
        )}
      </Panel>
    </Section>
  );
}

/** An event's standings in one column. It needs no account, so that spectators can use it too. */
export function LeaderboardView({ leaderboard, onOpenRound, onOpenRow }: LeaderboardViewProps): ReactNode {
  const { cup, clinchNotes, story, teams, scoringMode, featuredRounds } = leaderboard;
  const [headline, ...storySentences] = story;
  const chanceNote = findChanceNote(cup);
  const renderRound = (round: FeaturedRound): ReactNode => (
    <RoundMatches key={round.label} round={round} teams={teams} onOpenRound={onOpenRound} />
  );
  return (
    <>
      {scoringMode === 'teamMatch' && teams.length < 2 && (
        <Banner message="Team points start once an organizer has made two teams." />
      )}
      {cup && (
        <Panel isPadded fill="band" style={styles.band}>
          <CupRace cup={cup} />
          {clinchNotes.length > 0 && (
            <Column gap="xs">
              {clinchNotes.map((note) => (
                <Text key={note} color="onBand">
                  {note}
                </Text>
              ))}
            </Column>
          )}
          {chanceNote !== null && (
            <Text variant="caption" color="onBandMuted">
              {chanceNote}
            </Text>
          )}
        </Panel>
      )}
      {featuredRounds.filter((round) => round.state === 'live').map(renderRound)}
      {headline !== undefined && (
        <Section title="Event story">
          <Panel isPadded testID="event-story">
            <Text variant="title">{headline}</Text>
            {storySentences.length > 0 && <Text>{storySentences.join(' ')}</Text>}
          </Panel>
        </Section>
      )}

      <StandingsTable title="Teams" rows={leaderboard.teamRows} scoringMode={scoringMode} onOpenRow={onOpenRow} />
      <StandingsTable
        title={getMemberTableTitle(leaderboard)}
        rows={leaderboard.memberRows}
        scoringMode={scoringMode}
        onOpenRow={onOpenRow}
      />
      {leaderboard.memberRows.some((row) => row.projection !== null) && (
        <Text variant="caption" color="textMuted" style={styles.note}>
          {scoringMode === 'pointsRace'
            ? 'Projections assume that everyone on the course finishes in net pars.'
            : 'Projections assume that live matches end as they stand.'}
        </Text>
      )}
      {featuredRounds.filter((round) => round.state !== 'live').map(renderRound)}
    </>
  );
}
