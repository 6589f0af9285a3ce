import {
  FORMATS,
  formatSigned,
  formatWinRecord,
  getItem,
  type RecentMeeting,
  type RivalryReply,
  type WinRecord,
} from '@golf/core';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { BalanceChart } from '../../ui/balance-chart';
import { Button } from '../../ui/button';
import { formatDate } from '../../ui/format-date';
import { Column, Panel, Row } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { RivalsArt } from '../../ui/rivals-art';
import { Section } from '../../ui/section';
import { EmptyState, QueryView } from '../../ui/states';
import { Text } from '../../ui/text';
import { createThemedStyles, RADIUS, SPACING } from '../../ui/theme';
import { OutcomeTile } from './outcome-tile';
import { countMatches, describeRecord, nameOutcome } from './outcomes';
import { RecordBar } from './record-bar';
import { RivalComparison } from './rival-comparison';
import { RivalryScoreboard } from './rivalry-scoreboard';
import { StrokeSuggestionPanel } from './stroke-suggestion-panel';
import { useRivalry } from './use-rivalry';

interface RivalryViewProps {
  rivalry: RivalryReply;
  opponentName: string;
}

const COLLAPSED_MEETING_COUNT = 5;
const CHART_HEIGHT = 96;

const useStyles = createThemedStyles((colors) => ({
  chart: { padding: SPACING.md, borderRadius: RADIUS.control, backgroundColor: colors.band },
}));

function RunningPoints({ rivalry: { points, recentMeetings }, opponentName }: RivalryViewProps): ReactNode {
  const styles = useStyles();
  const firstMeeting = getItem(recentMeetings, 0);
  const balances = [
    firstMeeting.runningPoints - firstMeeting.points,
    ...recentMeetings.map((meeting) => meeting.runningPoints),
  ];
  const scale = Math.max(1, ...balances.map(Math.abs));
  return (
    <Section title="Running points" accessory={<Text variant="title">{formatSigned(points)}</Text>}>
      <View style={styles.chart}>
        <BalanceChart
          values={balances.map((balance) => balance / scale)}
          stepCount={recentMeetings.length}
          height={CHART_HEIGHT}
          title={recentMeetings.length === 1 ? 'Last match' : `Last ${recentMeetings.length} matches`}
          topName="You"
          bottomName={opponentName}
          label={`Your points against ${opponentName} moved from ${formatSigned(getItem(balances, 0))} to ${formatSigned(points)}`}
        />
      </View>
    </Section>
  );
}

function RecordRow({ title, record }: { title: string; record: WinRecord }): ReactNode {
  return (
    <Column accessible role="group" aria-label={`${title}: ${describeRecord(record)}`} gap="xs">
      <Row>
        <Column isFlexible>
          <Text variant="bodyStrong">{title}</Text>
        </Column>
        <Text variant="figure">{formatWinRecord(record)}</Text>
      </Row>
      <RecordBar record={record} />
    </Column>
  );
}

function RecordSection({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <Section
      title={title}
      accessory={
        <Text variant="caption" color="textMuted">
          Won–lost–halved
        </Text>
      }
    >
      <Panel isPadded>{children}</Panel>
    </Section>
  );
}

function LastMeetings({ meetings }: { meetings: RecentMeeting[] }): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  const shownMeetings = meetings.slice(isExpanded ? 0 : -COLLAPSED_MEETING_COUNT).reverse();
  return (
    <Section title="Last meetings">
      <Panel>
        {shownMeetings.map(({ roundId, matchIndex, outcome, marginText, format, date, courseName, points }) => (
          <ListRow
            key={`${roundId}/${matchIndex}`}
            title={`${nameOutcome(outcome)} ${marginText}`.trim()}
            subtitle={`${FORMATS[format].name} · ${formatDate(date)} · ${courseName}`}
            leading={<OutcomeTile outcome={outcome} />}
            trailing={<Text variant="figure">{formatSigned(points)}</Text>}
            onPress={() => router.push(`/round/${roundId}`)}
          />
        ))}
      </Panel>
      {shownMeetings.length < meetings.length && (
        <Button label="Show earlier meetings" variant="plain" onPress={() => setIsExpanded(true)} />
      )}
    </Section>
  );
}

function OpponentSections({ rivalry, opponentName }: RivalryViewProps): ReactNode {
  if (countMatches(rivalry.record) === 0) {
    return (
      <EmptyState
        title="No rivalry yet"
        art={RivalsArt}
        message={`Finish a match against ${opponentName}, and the record starts here.`}
      />
    );
  }
  return (
    <>
      <RivalryScoreboard rivalry={rivalry} opponentName={opponentName} />
      <StrokeSuggestionPanel suggestion={rivalry.suggestion} opponentName={opponentName} />
      <RunningPoints rivalry={rivalry} opponentName={opponentName} />
      <Section title="Side by side">
        <RivalComparison rivalry={rivalry} opponentName={opponentName} />
      </Section>
      <RecordSection title="By format">
        {rivalry.recordsByFormat.map(({ format, record }) => (
          <RecordRow key={format} title={FORMATS[format].name} record={record} />
        ))}
      </RecordSection>
      <LastMeetings meetings={rivalry.recentMeetings} />
    </>
  );
}

/** The user's whole history with one person. `opponentId` is a user id or a guest id. */
export function RivalryReport({ opponentId, opponentName }: { opponentId: string; opponentName: string }): ReactNode {
  return (
    <QueryView query={useRivalry(opponentId)}>
      {(rivalry) => (
        <>
          <OpponentSections rivalry={rivalry} opponentName={opponentName} />
          {countMatches(rivalry.partnerRecord) > 0 && (
            <RecordSection title="As partners">
              <RecordRow title={`You & ${opponentName}`} record={rivalry.partnerRecord} />
            </RecordSection>
          )}
        </>
      )}
    </QueryView>
  );
}
