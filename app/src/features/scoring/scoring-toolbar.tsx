import Table from 'lucide-react-native/icons/table';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { memo, type ReactNode } from 'react';
import { Button } from '../../ui/button';
import { Row } from '../../ui/layout';

export type ScoringSheet = 'scorecard' | 'press';

interface ScoringToolbarProps {
  canUndo: boolean;
  hasNassau: boolean;
  canPress: boolean;
  onUndo(): void;
  onOpenSheet(sheet: ScoringSheet): void;
}

export const ScoringToolbar = memo(function ScoringToolbar({
  canUndo,
  hasNassau,
  canPress,
  onUndo,
  onOpenSheet,
}: ScoringToolbarProps): ReactNode {
  return (
    <Row>
      <Button
        label="Undo"
        variant="secondary"
        icon={Undo2}
        isFlexible={!hasNassau}
        isDisabled={!canUndo}
        onPress={onUndo}
      />
      <Button
        label="Scorecard"
        variant="secondary"
        icon={hasNassau ? undefined : Table}
        isFlexible={!hasNassau}
        onPress={() => onOpenSheet('scorecard')}
      />
      {hasNassau && (
        <Button
          label="Press"
          variant={canPress ? 'primary' : 'secondary'}
          isFlexible
          isDisabled={!canPress}
          onPress={() => onOpenSheet('press')}
        />
      )}
    </Row>
  );
});
