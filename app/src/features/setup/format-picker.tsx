import { FORMATS, type Format } from '@golf/core';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Dices from 'lucide-react-native/icons/dices';
import Gem from 'lucide-react-native/icons/gem';
import Layers from 'lucide-react-native/icons/layers';
import Merge from 'lucide-react-native/icons/merge';
import PawPrint from 'lucide-react-native/icons/paw-print';
import Split from 'lucide-react-native/icons/split';
import Star from 'lucide-react-native/icons/star';
import Swords from 'lucide-react-native/icons/swords';
import Tally5 from 'lucide-react-native/icons/tally-5';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type Glyph } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Tag } from '../../ui/tag';
import { Text } from '../../ui/text';
import { createThemedStyles, RADIUS, SPACING } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';

export const FORMAT_ICONS: Record<Format, Glyph> = {
  singles: Swords,
  bestBall: Users,
  nassau: Layers,
  vegas: Dices,
  skins: Gem,
  wolf: PawPrint,
  stableford: Star,
  strokePlay: Tally5,
  alternateShot: ArrowLeftRight,
  scramble: Merge,
  shamble: Split,
};

const FORMAT_CATEGORIES: { title: string; formats: Format[] }[] = [
  { title: 'Side against side', formats: ['singles', 'bestBall', 'nassau', 'vegas'] },
  { title: 'Everyone for themselves', formats: ['skins', 'wolf', 'stableford', 'strokePlay'] },
  { title: 'Teams that share shots', formats: ['alternateShot', 'scramble', 'shamble'] },
];

const useStyles = createThemedStyles((colors) => ({
  card: { gap: SPACING.xs, padding: SPACING.md, borderRadius: RADIUS.control, backgroundColor: colors.bandRaised },
  category: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs, backgroundColor: colors.surfaceMuted },
}));

export function FormatCard({ format, onPress }: { format: Format; onPress(): void }): ReactNode {
  const styles = useStyles();
  const { name, summary } = FORMATS[format];
  return (
    <Touchable onPress={onPress} style={styles.card}>
      <Row>
        <Icon glyph={FORMAT_ICONS[format]} color="accent" />
        <Column isFlexible>
          <Text variant="title" color="onBand">
            {name}
          </Text>
        </Column>
        <Tag label="Change game" tone="accent" />
      </Row>
      <Text variant="caption" color="onBandMuted">
        {summary}
      </Text>
    </Touchable>
  );
}

export function FormatList({ onSelect }: { onSelect(format: Format): void }): ReactNode {
  const styles = useStyles();
  return FORMAT_CATEGORIES.map(({ title, formats }) => (
    <View key={title}>
      <Text variant="label" role="heading" aria-level={3} style={styles.category}>
        {title}
      </Text>
      {formats.map((format) => (
        <ListRow
          key={format}
          icon={FORMAT_ICONS[format]}
          title={FORMATS[format].name}
          subtitle={FORMATS[format].summary}
          onPress={() => onSelect(format)}
        />
      ))}
    </View>
  ));
}
