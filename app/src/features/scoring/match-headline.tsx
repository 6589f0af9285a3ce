import { memo, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { Text } from '../../ui/text';
import { MAX_CONTENT_WIDTH, TYPOGRAPHY } from '../../ui/theme';

/** The display face's mean glyph width, as a fraction of the font size. */
const GLYPH_WIDTH = 0.39;
const MIN_FONT_SIZE = 28;
const REDUCED_NAME_SCALE = 0.7;

interface MatchHeadlineProps {
  headline: string;
  leaderNames: string;
  /** The distance from each edge of the content column. */
  inset: number;
}

/** Keeps a long headline on one line by shrinking the names before the status, so that the buttons below stay put. */
export const MatchHeadline = memo(function MatchHeadline({
  headline,
  leaderNames,
  inset,
}: MatchHeadlineProps): ReactNode {
  const lineWidth = Math.min(useWindowDimensions().width, MAX_CONTENT_WIDTH) - 2 * inset;
  const names = headline.startsWith(leaderNames) ? leaderNames : '';
  const status = headline.slice(names.length);
  const getFittingSize = (scale: number): number => lineWidth / (GLYPH_WIDTH * (names.length * scale + status.length));
  const nameScale = getFittingSize(1) >= MIN_FONT_SIZE ? 1 : REDUCED_NAME_SCALE;
  const fontSize = Math.max(
    MIN_FONT_SIZE,
    Math.min(TYPOGRAPHY.display.fontSize, Math.floor(getFittingSize(nameScale))),
  );
  return (
    <Text variant="display" color="onSide" testID="match-status" aria-live="polite" style={{ fontSize }}>
      <Text variant="display" color="onSide" style={{ fontSize: fontSize * nameScale }}>
        {names}
      </Text>
      {status}
    </Text>
  );
});
