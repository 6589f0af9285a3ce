import { createRange } from '@golf/core';
import type { ReactNode } from 'react';
import { Column, Row } from '../../ui/layout';
import { EntryButton } from '../scoring/score-button';

interface HoleGridProps {
  label: string;
  holes: number[];
  selectedHole: number;
  /** Outlined, to mark the hole that play has reached. */
  outlinedHole?: number;
  onSelect(hole: number): void;
}

const ROW_COUNT = 3;

export function HoleGrid({ label, holes, selectedHole, outlinedHole, onSelect }: HoleGridProps): ReactNode {
  const rowLength = holes.length / ROW_COUNT;
  return (
    <Column gap="xs" role="radiogroup" aria-label={label}>
      {createRange(0, ROW_COUNT - 1).map((rowIndex) => (
        <Row key={rowIndex} gap="xs">
          {holes.slice(rowIndex * rowLength, (rowIndex + 1) * rowLength).map((hole) => (
            <EntryButton
              key={hole}
              text={String(hole)}
              label={`Hole ${hole}`}
              isOutlined={hole === outlinedHole}
              isSelected={hole === selectedHole}
              onPress={() => onSelect(hole)}
            />
          ))}
        </Row>
      ))}
    </Column>
  );
}
