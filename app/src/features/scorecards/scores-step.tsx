import {
  createRange,
  findMissingPaperScore,
  formatCount,
  getItem,
  MAX_GROSS_SCORE,
  PICKED_UP,
  type Gross,
} from '@golf/core';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useServices } from '../../services/context';
import { Banner } from '../../ui/banner';
import { Button, IconButton } from '../../ui/button';
import { ConfirmSheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';
import { confirmCell, findNextPosition, type CellPosition } from './grid';
import { GridScreen } from './grid-screen';
import { Keypad } from './keypad';
import { getHoleOffset, NINE_GRID_HEIGHT, NineGrid } from './nine-grid';
import { listReadings, UNREADABLE_CARD_MESSAGE, type CardSide } from './read-photo';
import { createEmptyRow, getRowName, hasScores, listRowScores, updateRow, type ScoreRow } from './score-rows';

const SCORE_KEYS: Gross[] = [...createRange(1, MAX_GROSS_SCORE), PICKED_UP, null];
const MAX_ROW_COUNT = 12;
const NINE_GAP = SPACING.md;

interface ScoresStepProps {
  overline: string;
  sides: CardSide[];
  rows: ScoreRow[];
  onChange(rows: ScoreRow[]): void;
  onNext(): void;
  onBack(): void;
}

const styles = StyleSheet.create({ nines: { flexGrow: 1, flexDirection: 'column', gap: NINE_GAP } });

function findDoubtfulPosition(rows: ScoreRow[], start: CellPosition | null): CellPosition | null {
  const columns = rows.map((row) => row.cells);
  return findNextPosition(columns, start, (cell) => cell.isDoubtful);
}

/** Typing runs on through a player's empty holes, and checking jumps to the next doubtful score. */
function findPositionAfterEntry(rows: ScoreRow[], { columnIndex, hole }: CellPosition): CellPosition | null {
  const isNextHoleEmpty = getItem(rows, columnIndex).cells[hole]?.value === null;
  return isNextHoleEmpty ? { columnIndex, hole: hole + 1 } : findDoubtfulPosition(rows, { columnIndex, hole });
}

export function ScoresStep({ overline, sides, rows, onChange, onNext, onBack }: ScoresStepProps): ReactNode {
  const { createId } = useServices();
  const [position, setPosition] = useState(() => findDoubtfulPosition(rows, null));
  const [error, setError] = useState<string | null>(null);
  const [rowToRemove, setRowToRemove] = useState<ScoreRow | null>(null);

  const selectCell = (nextPosition: CellPosition | null, reason: string | null = null): void => {
    setPosition(nextPosition);
    setError(reason);
  };
  const submitScores = (): void => {
    const missingScore = findMissingPaperScore(listRowScores(rows));
    if (!rows.some(hasScores)) selectCell({ columnIndex: 0, hole: 1 }, 'Enter the scores first.');
    else if (missingScore)
      selectCell({ columnIndex: missingScore.rowIndex, hole: missingScore.hole }, 'Enter a score, or X for a pick-up.');
    else onNext();
  };
  const removeRow = (): void => {
    onChange(rows.filter((row) => row !== rowToRemove));
    setRowToRemove(null);
    selectCell(null);
  };
  const renderKeypad = (activePosition: CellPosition): ReactNode => {
    const { columnIndex, hole } = activePosition;
    const row = getItem(rows, columnIndex);
    const enterScore = (gross: Gross): void => {
      const nextRows = updateRow(rows, row.id, { cells: confirmCell(row.cells, hole, gross) });
      onChange(nextRows);
      selectCell(findPositionAfterEntry(nextRows, activePosition));
    };
    return (
      <Keypad
        title={`Hole ${hole} · ${getRowName(row, columnIndex)}`}
        error={error}
        values={SCORE_KEYS}
        selectedValue={getItem(row.cells, hole - 1).value}
        accessory={
          rows.length > 1 && <IconButton icon={Trash} label="Remove this player" onPress={() => setRowToRemove(row)} />
        }
        onEnter={enterScore}
        onClose={() => selectCell(null)}
      />
    );
  };

  const columns = rows.map((row, index) => ({ title: getRowName(row, index), cells: row.cells, hasTotal: true }));
  const doubtfulCount = rows.flatMap((row) => row.cells).filter((cell) => cell.isDoubtful).length;
  const instruction =
    doubtfulCount > 0
      ? `Check ${formatCount(doubtfulCount, 'highlighted score')} against the photo.`
      : 'Compare the totals with the card. Tap a score to change it.';
  const wasRead = listReadings(sides).some((reading) => reading.players.length > 0);
  return (
    <GridScreen
      overline={overline}
      title="Check the scores"
      sides={sides}
      introduction={
        wasRead ? <Text color="textMuted">{instruction}</Text> : <Banner message={UNREADABLE_CARD_MESSAGE} />
      }
      activeOffset={position && getHoleOffset(position.hole) + (position.hole > 9 ? NINE_GRID_HEIGHT + NINE_GAP : 0)}
      footer={position ? renderKeypad(position) : <Button label="Next: course" onPress={submitScores} />}
      onBack={onBack}
    >
      <ScrollView horizontal contentContainerStyle={styles.nines}>
        <NineGrid firstHole={1} columns={columns} activePosition={position} onSelect={selectCell} />
        <NineGrid firstHole={10} columns={columns} activePosition={position} onSelect={selectCell} />
      </ScrollView>
      {rows.length < MAX_ROW_COUNT && (
        <Button
          label="Add a player"
          variant="secondary"
          icon={Plus}
          onPress={() => onChange([...rows, createEmptyRow(createId())])}
        />
      )}
      {rowToRemove && (
        <ConfirmSheet
          title={`Remove ${getRowName(rowToRemove, rows.indexOf(rowToRemove))}?`}
          message="These scores will be left out of the round."
          confirmLabel="Remove"
          onConfirm={removeRow}
          onClose={() => setRowToRemove(null)}
        />
      )}
    </GridScreen>
  );
}
