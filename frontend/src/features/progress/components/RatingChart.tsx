import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, Line, LinearGradient, Polygon, Polyline, Stop } from 'react-native-svg';

import { useThemeColors } from '../../../components/ui';
import { TREND_DAY_COUNT } from '../progressQueries';

const CHART_HEIGHT = 88;
const DOT_RADIUS = 5;
/** Scores above and below the plotted ones, so that a change of one point is not a steep line. */
const SCORE_MARGIN = 6;

/** Plots `scores`, one per day, the last being today's. */
export function RatingChart({ scores }: { scores: readonly number[] }): ReactElement {
  const colors = useThemeColors();
  const [width, setWidth] = useState(0);
  const topScore = Math.max(...scores) + SCORE_MARGIN;
  const bottomScore = Math.min(...scores) - SCORE_MARGIN;
  const dayWidth = (width - 2 * DOT_RADIUS) / (TREND_DAY_COUNT - 1);
  const endX = width - DOT_RADIUS;
  const startX = endX - (scores.length - 1) * dayWidth;
  const yValues = scores.map(
    score => (CHART_HEIGHT * (topScore - score)) / (topScore - bottomScore)
  );
  const linePoints = yValues.map((y, index) => `${startX + index * dayWidth},${y}`).join(' ');
  return (
    <View
      aria-hidden
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
      style={styles.chart}
    >
      <Svg width={width} height={CHART_HEIGHT}>
        <Defs>
          <LinearGradient id="area" x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={colors.scoreMedium} stopOpacity={0.3} />
            <Stop offset="1" stopColor={colors.scoreMedium} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Line
          x1={DOT_RADIUS}
          x2={startX}
          y1={yValues[0]}
          y2={yValues[0]}
          stroke={colors.border}
          strokeWidth={2}
          strokeDasharray={[4, 6]}
        />
        <Polygon
          points={`${startX},${CHART_HEIGHT} ${linePoints} ${endX},${CHART_HEIGHT}`}
          fill="url(#area)"
        />
        <Polyline
          points={linePoints}
          fill="none"
          stroke={colors.scoreMedium}
          strokeWidth={2.5}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        <Circle cx={endX} cy={yValues.at(-1)} r={DOT_RADIUS} fill={colors.scoreMedium} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { height: CHART_HEIGHT },
});
