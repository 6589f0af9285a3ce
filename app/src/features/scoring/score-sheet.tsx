import { createRange, PICKED_UP, type Gross } from '@golf/core';
import type { ReactNode } from 'react';
import { Button } from '../../ui/button';
import { Column, Row } from '../../ui/layout';
import { Sheet } from '../../ui/sheet';
import { ScoreButton } from './score-button';

const SCORE_ROWS = [createRange(1, 5), createRange(6, 10), createRange(11, 15)];

interface ScoreSheetProps {
  ballName: string;
  hole: number;
  par: number;
  gross: Gross;
  onSelect(gross: Gross): void;
  onClose(): void;
}

/** Every entry that a cell can take. */
export function ScoreSheet({ ballName, hole, par, gross, onSelect, onClose }: ScoreSheetProps): ReactNode {
  const selectGross = (selectedGross: Gross): void => {
    onClose();
    onSelect(selectedGross);
  };
  return (
    <Sheet title={`${ballName} on hole ${hole}`} onClose={onClose}>
      <Column gap="xs" role="radiogroup" aria-label="Score">
        {SCORE_ROWS.map((scores) => (
          <Row key={scores[0]} gap="xs">
            {scores.map((score) => (
              <ScoreButton
                key={score}
                score={score}
                label={String(score)}
                isOutlined={score === par}
                isSelected={score === gross}
                onSelect={selectGross}
              />
            ))}
          </Row>
        ))}
      </Column>
      <Row>
        <Button label="Picked up" variant="secondary" isFlexible onPress={() => selectGross(PICKED_UP)} />
        <Button
          label="Clear"
          variant="secondary"
          isFlexible
          isDisabled={gross === null}
          onPress={() => selectGross(null)}
        />
      </Row>
    </Sheet>
  );
}
