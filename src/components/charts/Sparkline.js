import { View } from 'react-native';
import { Line, Path, Svg } from 'react-native-svg';

import { getProfitTone, useColors } from '@/theme';

import { SeriesArea } from './SeriesArea';
import { buildSeriesPaths, createPlotScale, downsampleSeries, getProfitExtent } from './seriesGeometry';

const PLOT_SIZE = { width: 56, height: 30 };
const STROKE_MARGIN = 2;
const MAX_POINT_COUNT = 60;

function SparklinePlot({ series }) {
  const color = useColors()[getProfitTone(series.at(-1).profitCents)];
  const points = downsampleSeries(series, MAX_POINT_COUNT);
  const scale = createPlotScale(points, getProfitExtent(points), PLOT_SIZE);
  const { linePath, areaPath } = buildSeriesPaths(points, scale);
  return (
    <>
      <SeriesArea path={areaPath} scale={scale} positiveColor={color} negativeColor={color} />
      <Path d={linePath} fill="none" stroke={color} strokeWidth={1.4} strokeLinejoin="round" strokeLinecap="round" />
    </>
  );
}

/** A decorative profit line in the colour of its last value. With fewer than two points it is a dotted rule. */
export function Sparkline({ series }) {
  const colors = useColors();
  const width = PLOT_SIZE.width + 2 * STROKE_MARGIN;
  const height = PLOT_SIZE.height + 2 * STROKE_MARGIN;
  const middleY = PLOT_SIZE.height / 2;
  return (
    <View aria-hidden>
      <Svg width={width} height={height} viewBox={`${-STROKE_MARGIN} ${-STROKE_MARGIN} ${width} ${height}`}>
        {series.length < 2 ? (
          <Line x2={PLOT_SIZE.width} y1={middleY} y2={middleY} stroke={colors.chartCash} strokeDasharray="2 3" />
        ) : (
          <SparklinePlot series={series} />
        )}
      </Svg>
    </View>
  );
}
