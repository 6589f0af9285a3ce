import { formatWinRecord } from '@golf/core';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '../../ui/icon';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';
import { countMatches, describeRecord } from '../rivalries/outcomes';
import { RecordBar } from '../rivalries/record-bar';
import { useRecords } from '../rivalries/use-records';

const styles = StyleSheet.create({ summary: { minWidth: 56, marginRight: SPACING.xs } });

/** Ends a row with the user's won-lost-halved record, or with a chevron until there is one. */
export function RecordSummary({ opponentId }: { opponentId: string }): ReactNode {
  const record = useRecords().data?.[opponentId];
  if (!record || countMatches(record) === 0) return <Icon glyph={ChevronRight} color="textMuted" size={18} />;
  return (
    <Column accessible role="img" aria-label={`You ${describeRecord(record)}`} gap="xxs" style={styles.summary}>
      <Text variant="figure" isCentered>
        {formatWinRecord(record)}
      </Text>
      <RecordBar record={record} />
    </Column>
  );
}
