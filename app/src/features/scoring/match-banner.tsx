import { describeHouseRules } from '@golf/core';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/layout';
import { memoByValue } from '../../ui/memo-by-value';
import { Tag } from '../../ui/tag';
import { Text } from '../../ui/text';
import { createThemedStyles, SLANT, SPACING, useColors } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { getSideFill } from '../rounds/side-colors';
import { WinChanceTag } from '../win-chance/win-chance-tag';
import { MatchHeadline } from './match-headline';
import { createMatchStatus, type MatchStatus, type MatchViewProps } from './match-status';
import { MatchStrips } from './match-strips';

interface MatchBannerProps extends MatchViewProps {
  /** Set when the banner spans the content column instead of sitting in a panel. */
  isFlush?: boolean;
  /** Makes the banner a button. */
  onPress?(matchId: string): void;
}

interface MatchRowProps {
  matchId: string;
  status: MatchStatus;
  onPress(matchId: string): void;
}

const CHEVRON = <Icon glyph={ChevronRight} color="onSide" size={18} />;

const useStyles = createThemedStyles((colors) => ({
  status: { paddingHorizontal: SPACING.lg, paddingVertical: 6, overflow: 'hidden' },
  stripe: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    right: -20,
    width: 64,
    opacity: 0.25,
    transform: SLANT,
    backgroundColor: colors.band,
  },
  titleRow: { minHeight: 22 },
  title: { flex: 1 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    backgroundColor: colors.bandRaised,
    borderTopWidth: 1,
    borderTopColor: colors.band,
  },
  rowMarker: { width: 6, height: 30, marginLeft: SPACING.xxs, transform: SLANT },
  rowTitle: { maxWidth: '30%', textAlign: 'right' },
}));

/** A match's status in the leading side's colour. Players and spectators see the same banner. */
export function MatchBanner({ round, matchResult, isFlush, onPress }: MatchBannerProps): ReactNode {
  const colors = useColors();
  const styles = useStyles();
  const { match } = matchResult;
  const { title, lineup, headline, leaderNames, leadingSide, caption, badge } = createMatchStatus(round, matchResult);
  const content = (
    <View testID="match-banner">
      <View style={[styles.status, { backgroundColor: colors[getSideFill(leadingSide)] }]}>
        <View style={styles.stripe} />
        <Row style={styles.titleRow}>
          <Text variant="label" color="onSide" numberOfLines={1} style={styles.title}>
            {lineup ? `${title} · ${lineup}` : title}
          </Text>
          <WinChanceTag round={round} matchResult={matchResult} />
          {badge && <Tag label={badge} tone="accent" />}
          {onPress && CHEVRON}
        </Row>
        <MatchHeadline headline={headline} leaderNames={leaderNames} inset={isFlush ? SPACING.lg : 2 * SPACING.lg} />
        <Text variant="caption" color="onSide" numberOfLines={isFlush ? 1 : undefined}>
          {caption ?? describeHouseRules(match)}
        </Text>
      </View>
      <MatchStrips round={round} matchResult={matchResult} />
    </View>
  );
  return onPress ? <Touchable onPress={() => onPress(match.id)}>{content}</Touchable> : content;
}

/** The two-line form of a banner, for the matches after the main one. */
export const MatchRow = memoByValue(function MatchRow({ matchId, status, onPress }: MatchRowProps): ReactNode {
  const colors = useColors();
  const styles = useStyles();
  const { title, lineup, headline, leadingSide, caption, badge } = status;
  return (
    <Touchable testID="match-row" onPress={() => onPress(matchId)} style={styles.row}>
      <View
        style={[styles.rowMarker, { backgroundColor: colors[leadingSide ? getSideFill(leadingSide) : 'onBandMuted'] }]}
      />
      <View style={styles.title}>
        <Text variant="figure" color="onBand">
          {headline}
        </Text>
        <Text variant="caption" color="onBandMuted" numberOfLines={1}>
          {[badge, caption, lineup].filter(Boolean).join(' · ')}
        </Text>
      </View>
      <Text variant="label" color="accent" numberOfLines={2} style={styles.rowTitle}>
        {title}
      </Text>
      {CHEVRON}
    </Touchable>
  );
});
