import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from './icon';
import { Column } from './layout';
import { Text } from './text';
import { SPACING } from './theme';
import { Touchable } from './touchable';

interface DisclosureProps {
  title: string;
  /** The current values, shown under the title. */
  summary?: string;
  trailing?: ReactNode;
  children: ReactNode;
}

const styles = StyleSheet.create({ header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm } });

export function Disclosure({ title, summary, trailing, children }: DisclosureProps): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <Column>
      <Touchable aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)} style={styles.header}>
        <Column gap="xxs" isFlexible>
          <Text variant="bodyStrong">{title}</Text>
          {summary ? (
            <Text variant="caption" color="textMuted">
              {summary}
            </Text>
          ) : null}
        </Column>
        {trailing}
        <Icon glyph={isExpanded ? ChevronUp : ChevronDown} color="textMuted" />
      </Touchable>
      {isExpanded && children}
    </Column>
  );
}
