import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { createThemedStyles, getProfitTone, useColors } from '@/theme';

import { buildValueTicks } from './axisTicks';
import { DATE_AXIS_HEIGHT, ProfitPlot, VALUE_AXIS_WIDTH } from './ProfitPlot';
import { createPlotScale, downsampleSeries, findNearestPoint, getProfitExtent } from './seriesGeometry';

const PLOT_HEIGHT = 150;
const MAX_POINT_COUNT = 200;
const MARKER_SIZE = 12;
const DRAG_THRESHOLD = 8;
const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

function buildPlot(allPoints, width) {
  const points = downsampleSeries(allPoints, MAX_POINT_COUNT);
  const valueTicks = buildValueTicks(getProfitExtent(points));
  const extent = { minCents: valueTicks[0], maxCents: valueTicks.at(-1) };
  return { points, valueTicks, scale: createPlotScale(points, extent, { width, height: PLOT_HEIGHT }) };
}

function Cursor({ point, scale, hasRule }) {
  const styles = useStyles();
  const backgroundColor = useColors()[getProfitTone(point.profitCents)];
  const left = scale.getX(point.dayNumber);
  return (
    <>
      {hasRule && <View style={[styles.rule, { left }]} />}
      <View style={[styles.marker, { left, top: scale.getY(point.profitCents), backgroundColor }]} />
    </>
  );
}

/**
 * A line through two or more `points` on a date axis. A sideways drag reports the nearest point to `onSelectPoint`,
 * and null on release; a vertical drag is left to the enclosing scroll view.
 */
export function ProfitLineChart({ points, selectedPoint, onSelectPoint, summary, valueText }) {
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  const plot = useMemo(() => buildPlot(points, width), [points, width]);
  const markedPoint = selectedPoint ?? points.at(-1);

  const selectPointAt = ({ x }) => onSelectPoint(findNearestPoint(points, plot.scale.getDayNumber(x)));
  const scrubGesture = Gesture.Pan()
    .withTestId('profit-chart-scrub')
    .runOnJS(true)
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onStart(selectPointAt)
    .onUpdate(selectPointAt)
    .onFinalize(() => onSelectPoint(null));

  function selectAdjacentPoint({ nativeEvent }) {
    const index = points.indexOf(markedPoint) + (nativeEvent.actionName === 'increment' ? 1 : -1);
    onSelectPoint(points[index] ?? markedPoint);
  }

  return (
    <GestureDetector gesture={scrubGesture} touchAction="pan-y">
      <View
        accessible
        role="slider"
        aria-label={summary}
        aria-valuetext={valueText}
        accessibilityActions={ADJUST_ACTIONS}
        style={styles.chart}
        onAccessibilityAction={selectAdjacentPoint}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        {width > 0 && <ProfitPlot {...plot} />}
        {width > 0 && <Cursor point={markedPoint} scale={plot.scale} hasRule={selectedPoint !== null} />}
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chart: {
    height: PLOT_HEIGHT,
    marginTop: 10,
    marginRight: 4,
    marginBottom: DATE_AXIS_HEIGHT,
    marginLeft: VALUE_AXIS_WIDTH,
  },
  rule: { position: 'absolute', top: -8, bottom: 0, width: 1, marginLeft: -0.5, backgroundColor: colors.secondary },
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    margin: -MARKER_SIZE / 2,
    borderRadius: MARKER_SIZE / 2,
    borderWidth: 2,
    borderColor: colors.surface,
  },
}));
