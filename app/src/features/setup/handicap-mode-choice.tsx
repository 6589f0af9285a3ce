import type { HandicapMode } from '@golf/core';
import type { ReactNode } from 'react';
import { RuleChoice } from '../../ui/rule-choice';

export const HANDICAP_MODE_NAMES: Record<HandicapMode, string> = {
  netOffLow: 'Off the low',
  netFull: 'Full',
  gross: 'Gross',
};

export function HandicapModeChoice(props: { value: HandicapMode; onChange(mode: HandicapMode): void }): ReactNode {
  return (
    <RuleChoice
      label="Handicaps"
      options={[
        [
          'netOffLow',
          HANDICAP_MODE_NAMES.netOffLow,
          'The lowest handicap plays off scratch, and the rest get the difference.',
        ],
        ['netFull', HANDICAP_MODE_NAMES.netFull, 'Everyone gets their whole playing handicap.'],
        ['gross', HANDICAP_MODE_NAMES.gross, 'Nobody gets strokes.'],
      ]}
      {...props}
    />
  );
}
