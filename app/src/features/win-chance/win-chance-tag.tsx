import { findFavorite } from '@golf/core';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from '../../ui/layout';
import { SlantedFill } from '../../ui/tag';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';
import type { MatchViewProps } from '../scoring/match-status';

const styles = StyleSheet.create({
  tag: { maxWidth: '55%', paddingHorizontal: SPACING.sm, paddingVertical: SPACING.xxs },
  percentage: { flexShrink: 0 },
});

/** The favourite's chance in an undecided match-play match. A long name is cut short; the figure never is. */
export function WinChanceTag({ round, matchResult }: MatchViewProps): ReactNode {
  const favorite = findFavorite(round, matchResult);
  if (!favorite) return null;
  const { name, percentage } = favorite;
  const label = name === null ? 'Win chance: even' : `Win chance: ${name} ${percentage}%`;
  return (
    <Row accessible role="img" aria-label={label} gap="xs" style={styles.tag}>
      <SlantedFill color="band" />
      {name !== null && (
        <Text variant="label" color="onBandMuted" numberOfLines={1} maxFontSizeMultiplier={1.3}>
          {name}
        </Text>
      )}
      <Text variant="label" color="onBand" maxFontSizeMultiplier={1.3} style={styles.percentage}>
        {name === null ? 'Even odds' : `${percentage}% to win`}
      </Text>
    </Row>
  );
}
