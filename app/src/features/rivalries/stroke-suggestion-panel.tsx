import { formatCount, formatWinRecord, type StrokeSuggestion } from '@golf/core';
import Scale from 'lucide-react-native/icons/scale';
import type { ReactNode } from 'react';
import { Icon } from '../../ui/icon';
import { Column, Panel, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { countMatches } from './outcomes';

interface StrokeSuggestionPanelProps {
  suggestion: StrokeSuggestion | null;
  opponentName: string;
}

export function StrokeSuggestionPanel({ suggestion, opponentName }: StrokeSuggestionPanelProps): ReactNode {
  if (!suggestion) return null;
  const { extraStrokes, actualRecord, replayedRecord } = suggestion;
  const strokes = formatCount(Math.abs(extraStrokes), 'more stroke');
  return (
    <Panel isPadded>
      <Row gap="md">
        <Icon glyph={Scale} />
        <Column gap="xxs" isFlexible>
          <Text variant="bodyStrong">
            {extraStrokes > 0 ? `Ask ${opponentName} for ${strokes}` : `Offer ${opponentName} ${strokes}`}
          </Text>
          <Text variant="caption" color="textMuted">
            {formatWinRecord(actualRecord)} would have been {formatWinRecord(replayedRecord)} over your last{' '}
            {countMatches(actualRecord)} matches, with that on top of the usual strokes for 18 holes.
          </Text>
        </Column>
      </Row>
    </Panel>
  );
}
