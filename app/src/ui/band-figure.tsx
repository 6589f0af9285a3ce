import type { ReactNode } from 'react';
import { Column } from './layout';
import { Text } from './text';

/** A large figure over its label, for a navy background. Figures in a `Row` share its width. */
export function BandFigure({ label, value }: { label: string; value: string | number }): ReactNode {
  return (
    <Column gap="xxs" isFlexible accessible role="group" aria-label={`${label}: ${value}`}>
      <Text variant="display" color="onBand">
        {value}
      </Text>
      <Text variant="label" color="onBandMuted">
        {label}
      </Text>
    </Column>
  );
}
