import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Line, Polygon, Polyline, Rect } from 'react-native-svg';
import { Column, Row } from './layout';
import { Text } from './text';
import { PALETTES } from './theme';

const VIEW_WIDTH = 320;
const LINE_WIDTH = 2;
/** The chart is always drawn on `band`, which is dark in both colour schemes. */
const COLORS = PALETTES.dark;

type Point = [x: number, value: number];

interface BalanceChartProps {
  /** From 1 (the top, the first side's colour) to −1 (the bottom, the second side's). */
  values: readonly number[];
  /** The number of steps that fill the width. It may exceed `values.length − 1`. */
  stepCount: number;
  height: number;
  title: string;
  topName: string;
  bottomName: string;
  /** Describes the chart to screen readers. */
  label: string;
}

const styles = StyleSheet.create({ name: { flex: 1 }, note: { flexShrink: 0 } });

function EdgeLabel({ name, note }: { name: string; note?: string }): ReactNode {
  return (
    <Row>
      <Text variant="label" color="onBand" numberOfLines={1} allowFontScaling={false} style={styles.name}>
        {name}
      </Text>
      <Text variant="label" color="onBandMuted" allowFontScaling={false} style={styles.note}>
        {note}
      </Text>
    </Row>
  );
}

/** Adds a point wherever the line crosses zero, so that each side's area ends exactly there. */
function listPoints(values: readonly number[], stepWidth: number): Point[] {
  return values.flatMap((value, index): Point[] => {
    const previous = values[index - 1] ?? 0;
    const point: Point = [index * stepWidth, value];
    return previous * value < 0 ? [[(index - value / (value - previous)) * stepWidth, 0], point] : [point];
  });
}

/** Draws how an advantage moved between two sides. */
export function BalanceChart({
  values,
  stepCount,
  height,
  title,
  topName,
  bottomName,
  label,
}: BalanceChartProps): ReactNode {
  const stepWidth = VIEW_WIDTH / stepCount;
  const middle = height / 2;
  const points = listPoints(values, stepWidth);
  const formatPoints = (listed: Point[]): string =>
    listed.map(([x, value]) => `${x},${middle - value * (middle - LINE_WIDTH)}`).join(' ');
  const formatArea = (clamp: (value: number, limit: number) => number): string =>
    formatPoints([
      [0, 0],
      ...points.map(([x, value]): Point => [x, clamp(value, 0)]),
      [(values.length - 1) * stepWidth, 0],
    ]);

  return (
    <Column accessible role="img" aria-label={label} gap="xxs">
      <EdgeLabel name={topName} note={title} />
      <Svg width="100%" height={height} viewBox={`0 0 ${VIEW_WIDTH} ${height}`} preserveAspectRatio="none">
        <Rect width={VIEW_WIDTH} height={height} fill={COLORS.bandRaised} opacity={0.55} />
        <Polygon points={formatArea(Math.max)} fill={COLORS.sideA} />
        <Polygon points={formatArea(Math.min)} fill={COLORS.sideB} />
        <Line x1={0} y1={middle} x2={VIEW_WIDTH} y2={middle} stroke={COLORS.onBandMuted} strokeDasharray="2 3" />
        <Polyline
          points={formatPoints(points)}
          fill="none"
          stroke={COLORS.onBand}
          strokeWidth={LINE_WIDTH}
          strokeLinejoin="round"
        />
      </Svg>
      <EdgeLabel name={bottomName} />
    </Column>
  );
}
