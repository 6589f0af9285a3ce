import { PICKED_UP, type Gross } from '@golf/core';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Delete from 'lucide-react-native/icons/delete';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from '../../ui/button';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { createThemedStyles, MIN_TOUCH_SIZE, RADIUS, SPACING, type ColorName } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';

interface KeypadProps<Value extends Gross> {
  /** Names the cell that is being entered. */
  title: string;
  error?: string | null;
  /** Up to 18 values, laid out six to a row. Null is the key that clears the cell. */
  values: readonly Value[];
  selectedValue: Gross;
  /** Values that other cells have taken. They stay pressable, so that two cells can be swapped. */
  usedValues?: readonly Gross[];
  accessory?: ReactNode;
  onEnter(value: Value): void;
  onClose(): void;
}

const useStyles = createThemedStyles((colors) => ({
  // The height is the same for one row as for three, so that the grid above does not move.
  keys: {
    minHeight: 3 * MIN_TOUCH_SIZE + 2 * SPACING.xs,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'stretch',
    gap: SPACING.xs,
  },
  key: {
    flexGrow: 1,
    flexBasis: '15%',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
    backgroundColor: colors.surfaceMuted,
  },
  usedKey: { backgroundColor: colors.surface },
  usedText: { textDecorationLine: 'line-through', color: colors.textMuted },
  selectedKey: { backgroundColor: colors.selected },
}));

function getKeyLabel(value: Gross): string {
  if (value === null) return 'Clear';
  return value === PICKED_UP ? 'Picked up' : String(value);
}

/** Enters a cell with one tap, without the system keyboard. */
export function Keypad<Value extends Gross>(props: KeypadProps<Value>): ReactNode {
  const { title, error, values, selectedValue, usedValues = [], accessory, onEnter, onClose } = props;
  const styles = useStyles();
  return (
    <View>
      <Row>
        <Column gap="xxs" isFlexible>
          <Text variant="heading" aria-live="polite" numberOfLines={1}>
            {title}
          </Text>
          {error ? (
            <Text variant="caption" color="danger" role="alert">
              {error}
            </Text>
          ) : null}
        </Column>
        {accessory}
        <IconButton icon={ChevronDown} label="Hide the keypad" onPress={onClose} />
      </Row>
      <View role="group" aria-label="Keypad" style={styles.keys}>
        {values.map((value) => {
          const isSelected = value !== null && value === selectedValue;
          const isUsed = !isSelected && usedValues.includes(value);
          const color: ColorName = isSelected ? 'onSelected' : 'text';
          return (
            <Touchable
              key={getKeyLabel(value)}
              aria-label={getKeyLabel(value)}
              onPress={() => onEnter(value)}
              style={[styles.key, isUsed && styles.usedKey, isSelected && styles.selectedKey]}
            >
              {value === null ? (
                <Icon glyph={Delete} />
              ) : (
                <Text variant="title" color={color} allowFontScaling={false} style={isUsed && styles.usedText}>
                  {value}
                </Text>
              )}
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}
