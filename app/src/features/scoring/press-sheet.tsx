import { describeLineup, getMatchTitle, getSideName, listAvailablePresses } from '@golf/core';
import type { MatchPlayMatch, MatchResult, Press, PublicRound } from '@golf/core';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ListRow } from '../../ui/list-row';
import { Sheet } from '../../ui/sheet';
import { Tag } from '../../ui/tag';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';
import type { UndoableOp } from './use-card-edits';

interface PressOption {
  match: MatchPlayMatch;
  press: Press;
}

interface PressSheetProps {
  round: PublicRound;
  options: PressOption[];
  onSubmit(undoableOp: UndoableOp): void;
  onClose(): void;
}

const styles = StyleSheet.create({ explanation: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm } });

export function listPressOptions(round: PublicRound, matchResults: MatchResult[]): PressOption[] {
  return matchResults.flatMap((result) =>
    result.kind === 'matchPlay'
      ? listAvailablePresses(round, result).map((press) => ({ match: result.match, press }))
      : [],
  );
}

export function PressSheet({ round, options, onSubmit, onClose }: PressSheetProps): ReactNode {
  const submitPress = (press: Press): void => {
    onClose();
    onSubmit({
      op: { type: 'press', press },
      inverseOp: { type: 'removePress', press },
      undoMessage: 'Press taken back.',
    });
  };
  return (
    <Sheet title="Press" isFlush onClose={onClose}>
      <Text color="textMuted" style={styles.explanation}>
        The side that is behind opens a new bet, for the same stake. The old bet carries on.
      </Text>
      {options.map(({ match, press }) => (
        <ListRow
          key={`${match.id}:${press.segment}`}
          title={`${getSideName(round, match.sides, press.bySide)}: press the ${press.segment}`}
          subtitle={`${getMatchTitle(match)} · ${describeLineup(round, match)}`}
          trailing={<Tag label={`From ${press.startHole}`} tone={`side${press.bySide}`} />}
          onPress={() => submitPress(press)}
        />
      ))}
    </Sheet>
  );
}
