import { useId } from 'react';
import { LinearGradient, Stop } from 'react-native-svg';

/** Returns an id that is unique in the app and valid in an SVG `url(#…)` reference. */
export function useGradientId() {
  return `gradient${useId().replace(/\W/g, '')}`;
}

/** A vertical gradient from `top` to `top + scale.height` that changes colour where `scale` maps zero. */
export function SignGradient({ id, scale, top = 0, positiveColor, negativeColor, edgeOpacity = 1, zeroOpacity = 1 }) {
  const zeroOffset = scale.getY(0) / scale.height;
  return (
    <LinearGradient id={id} gradientUnits="userSpaceOnUse" x1={0} x2={0} y1={top} y2={top + scale.height}>
      <Stop offset={0} stopColor={positiveColor} stopOpacity={edgeOpacity} />
      <Stop offset={zeroOffset} stopColor={positiveColor} stopOpacity={zeroOpacity} />
      <Stop offset={zeroOffset} stopColor={negativeColor} stopOpacity={zeroOpacity} />
      <Stop offset={1} stopColor={negativeColor} stopOpacity={edgeOpacity} />
    </LinearGradient>
  );
}
