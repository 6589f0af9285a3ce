import { createRange, getItem, PICKED_UP, sumNumbers } from '@golf/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Panel } from '../../ui/layout';
import { Text } from '../../ui/text';
import { createThemedStyles, MIN_TOUCH_SIZE, SPACING, type ColorName } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { listCellValues, type CellPosition, type GridColumn } from './grid';

const LABEL_ROW_HEIGHT = 28;
export const NINE_GRID_HEIGHT = 9 * MIN_TOUCH_SIZE + 2 * LABEL_ROW_HEIGHT;

/** Returns the distance from the top of a `NineGrid` to the middle of the row of `hole`. */
export function getHoleOffset(hole: number): number {
  return LABEL_ROW_HEIGHT + (((hole - 1) % 9) + 0.5) * MIN_TOUCH_SIZE;
}

interface NineGridProps {
  firstHole: 1 | 10;
  columns: GridColumn[];
  activePosition: CellPosition | null;
  onSelect(position: CellPosition): void;
}

interface CellButtonProps {
  column: GridColumn;
  hole: number;
  isActive: boolean;
  onPress(): void;
}

const useStyles = createThemedStyles((colors) => ({
  labelRow: { height: LABEL_ROW_HEIGHT, flexDirection: 'row', alignItems: 'center' },
  headerRow: { backgroundColor: colors.bandRaised },
  totalRow: { backgroundColor: colors.surfaceMuted },
  holeRow: { height: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', backgroundColor: colors.surfaceMuted },
  holeColumn: { width: 40, flexShrink: 0, textAlign: 'center' },
  valueColumn: { flexGrow: 1, width: MIN_TOUCH_SIZE, paddingHorizontal: SPACING.xxs },
  cell: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: StyleSheet.hairlineWidth,
    borderTopWidth: 0,
    borderLeftWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  doubtful: { backgroundColor: colors.warningSurface },
  invalid: { backgroundColor: colors.sideA },
  active: { borderWidth: 3, borderTopWidth: 3, borderLeftWidth: 3, borderColor: colors.selected },
  mark: { position: 'absolute', top: 0, right: SPACING.xs },
}));

function CellButton({ column, hole, isActive, onPress }: CellButtonProps): ReactNode {
  const styles = useStyles();
  const { value, isDoubtful } = getItem(column.cells, hole - 1);
  const isInvalid = column.invalidHoles?.includes(hole) ?? false;
  const color: ColorName = isInvalid ? 'onSide' : 'text';
  const valueText = value === PICKED_UP ? 'picked up' : (value ?? 'empty');
  const needsCheck = isInvalid || isDoubtful;
  return (
    <Touchable
      aria-label={`${column.accessibilityLabel ?? column.title}, hole ${hole}: ${valueText}${needsCheck ? ', check this' : ''}`}
      onPress={onPress}
      style={[
        styles.valueColumn,
        styles.cell,
        isDoubtful && styles.doubtful,
        isInvalid && styles.invalid,
        isActive && styles.active,
      ]}
    >
      <Text variant="heading" color={color} allowFontScaling={false}>
        {value}
      </Text>
      {needsCheck && (
        <Text variant="label" color={color} allowFontScaling={false} style={styles.mark}>
          {isInvalid ? '!' : '?'}
        </Text>
      )}
    </Touchable>
  );
}

function LabelRow({ label, texts, isHeader }: { label: string; texts: string[]; isHeader?: boolean }): ReactNode {
  const styles = useStyles();
  const textProps = { variant: 'label', color: isHeader ? 'onBand' : 'text', allowFontScaling: false } as const;
  return (
    <View style={[styles.labelRow, isHeader ? styles.headerRow : styles.totalRow]}>
      <Text {...textProps} style={styles.holeColumn}>
        {label}
      </Text>
      {texts.map((text, index) => (
        <Text key={index} {...textProps} numberOfLines={1} isCentered style={styles.valueColumn}>
          {text}
        </Text>
      ))}
    </View>
  );
}

function formatNineTotal({ cells, hasTotal }: GridColumn, firstHole: number): string {
  const values = listCellValues(cells.slice(firstHole - 1, firstHole + 8));
  const total = sumNumbers(values.filter((value) => typeof value === 'number'));
  return hasTotal && total > 0 ? String(total) : '';
}

/** Nine editable holes, running downwards so that each cell is large enough for a thumb. */
export function NineGrid({ firstHole, columns, activePosition, onSelect }: NineGridProps): ReactNode {
  const styles = useStyles();
  return (
    <Panel>
      <LabelRow label="Hole" texts={columns.map((column) => column.title)} isHeader />
      {createRange(firstHole, firstHole + 8).map((hole) => (
        <View key={hole} style={styles.holeRow}>
          <Text variant="figure" color="textMuted" allowFontScaling={false} style={styles.holeColumn}>
            {hole}
          </Text>
          {columns.map((column, columnIndex) => (
            <CellButton
              key={columnIndex}
              column={column}
              hole={hole}
              isActive={activePosition?.columnIndex === columnIndex && activePosition.hole === hole}
              onPress={() => onSelect({ columnIndex, hole })}
            />
          ))}
        </View>
      ))}
      <LabelRow
        label={firstHole === 1 ? 'Out' : 'In'}
        texts={columns.map((column) => formatNineTotal(column, firstHole))}
      />
    </Panel>
  );
}
