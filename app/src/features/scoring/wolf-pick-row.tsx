import { getPlayer, type Player, type WolfTurn } from '@golf/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Row } from '../../ui/layout';
import { memoByValue } from '../../ui/memo-by-value';
import { Text } from '../../ui/text';
import { createThemedStyles, RADIUS, SPACING } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';

interface WolfPickRowProps {
  players: Player[];
  turn: WolfTurn;
  onPick(turn: WolfTurn, partnerId: string | null): void;
}

const useStyles = createThemedStyles((colors) => ({
  row: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xxs },
  waiting: { backgroundColor: colors.warningSurface },
  wolf: { minWidth: 48, maxWidth: '27%', paddingRight: SPACING.xs },
  choice: {
    flex: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACING.xxs,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.surface,
  },
  selected: { backgroundColor: colors.selected, borderColor: colors.selected },
  choiceText: { fontSize: 16, lineHeight: 18 },
}));

export const WolfPickRow = memoByValue(function WolfPickRow({ players, turn, onPick }: WolfPickRowProps): ReactNode {
  const styles = useStyles();
  const wolfName = getPlayer({ players }, turn.wolfId).name;
  return (
    <Row
      gap="xs"
      role="radiogroup"
      aria-label={`${wolfName}’s pick on hole ${turn.hole}`}
      style={[styles.row, !turn.pick && styles.waiting]}
    >
      <View style={styles.wolf}>
        <Text variant="label" color="textMuted" numberOfLines={1}>
          Wolf
        </Text>
        <Text variant="figure" numberOfLines={1}>
          {wolfName}
        </Text>
      </View>
      {[...turn.partnerIds, null].map((partnerId) => {
        const isSelected = turn.pick?.partnerId === partnerId;
        return (
          <Touchable
            key={partnerId ?? 'alone'}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onPick(turn, partnerId)}
            style={[styles.choice, isSelected && styles.selected]}
          >
            <Text
              variant="figure"
              color={isSelected ? 'onSelected' : 'text'}
              isCentered
              numberOfLines={1}
              style={styles.choiceText}
            >
              {partnerId === null ? 'Alone' : getPlayer({ players }, partnerId).name}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
});
