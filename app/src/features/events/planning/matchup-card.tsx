import {
  findGroupIndex,
  formatHandicapIndex,
  FORMATS,
  getPlannedPerson,
  isTeamMatchup,
  joinNames,
  type Matchup,
} from '@golf/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SlantedFill } from '../../../ui/tag';
import { Text } from '../../../ui/text';
import { MIN_TOUCH_SIZE, SPACING, useColors } from '../../../ui/theme';
import type { PlanProps } from '../event-gate';
import { findTeamFill } from '../team-mark';
import { describeSubstitution } from './planned-player-row';
import { TeeSheetCell } from './tee-sheet-cell';

/** What a tap on the tee sheet opens. */
export interface TeeSheetActions {
  onSelectPlayer(memberId: string): void;
  onSelectMatchup(matchupId: string): void;
  onSelectGroup(groupIndex: number): void;
}

interface MatchupCardProps extends PlanProps {
  matchup: Matchup;
  /** The group under which the card is shown. */
  groupIndex: number;
  /** Omit for a read-only card. */
  actions?: TeeSheetActions;
}

const styles = StyleSheet.create({
  card: { marginTop: SPACING.xxs },
  sides: { flexDirection: 'row', alignItems: 'center' },
  fill: { position: 'absolute', top: 0, bottom: 0, width: '50%' },
  side: { flex: 1, minWidth: 0, paddingVertical: SPACING.xs },
  player: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', paddingVertical: SPACING.xxs },
  firstSideText: { paddingLeft: SPACING.md },
  secondSideText: { paddingRight: SPACING.md, textAlign: 'right' },
  divider: { width: MIN_TOUCH_SIZE, alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center' },
  versus: { width: 30, height: 34, alignItems: 'center' },
  note: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.xs },
});

function findMatchupNote({ event, plan, matchup }: MatchupCardProps): string | null {
  if (event.scoringMode === 'teamMatch' && !isTeamMatchup(event, matchup))
    return 'These sides aren’t one team against another. Change the match or generate again.';
  return matchup.format === plan.format ? null : `Played as ${FORMATS[matchup.format].name} to fit the numbers.`;
}

export function MatchupCard(props: MatchupCardProps): ReactNode {
  const { event, plan, matchup, groupIndex, actions } = props;
  const colors = useColors();
  const [firstSide = [], secondSide = []] = matchup.sides;
  const note = findMatchupNote(props);
  const lineup = matchup.sides
    .map((side) => joinNames(side.map((id) => getPlannedPerson(event, plan, id).name)))
    .join(' v ');

  const renderSide = (memberIds: string[], textStyle: 'firstSideText' | 'secondSideText'): ReactNode => (
    <View style={styles.side}>
      {memberIds.map((memberId) => {
        const { name, handicapIndex } = getPlannedPerson(event, plan, memberId);
        const ownGroupIndex = findGroupIndex(plan, memberId);
        const details = [
          formatHandicapIndex(handicapIndex),
          describeSubstitution(props, memberId),
          ownGroupIndex !== groupIndex && `Group ${ownGroupIndex + 1}`,
        ];
        return (
          <TeeSheetCell
            key={memberId}
            style={styles.player}
            onPress={actions && (() => actions.onSelectPlayer(memberId))}
          >
            <Text variant="figure" color="onSide" style={styles[textStyle]}>
              {name}
            </Text>
            <Text variant="caption" color="onSide" style={styles[textStyle]}>
              {details.filter(Boolean).join(' · ')}
            </Text>
          </TeeSheetCell>
        );
      })}
    </View>
  );
  return (
    <View testID="matchup" style={styles.card}>
      <View style={styles.sides}>
        <View style={[styles.fill, { left: 0, backgroundColor: findTeamFill(event, firstSide[0]) ?? colors.sideA }]} />
        <View
          style={[styles.fill, { right: 0, backgroundColor: findTeamFill(event, secondSide[0]) ?? colors.sideB }]}
        />
        {renderSide(firstSide, 'firstSideText')}
        <TeeSheetCell
          label={`Edit match: ${lineup}`}
          style={styles.divider}
          onPress={actions && (() => actions.onSelectMatchup(matchup.id))}
        >
          <View style={styles.versus}>
            <SlantedFill color="band" />
            <Text variant="title" color="onBand" allowFontScaling={false}>
              v
            </Text>
          </View>
        </TeeSheetCell>
        {renderSide(secondSide, 'secondSideText')}
      </View>
      {note !== null && (
        <Text variant="caption" color="textMuted" style={styles.note}>
          {note}
        </Text>
      )}
    </View>
  );
}
