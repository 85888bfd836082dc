import { CHART_SERIES_COLORS } from '@/theme';

/** Returns a security's colour throughout the panel: that of its pie slice, or of "Other" if it has none. */
export function getSecurityColor(slices, securityId, colors) {
  const sliceIndex = slices.findIndex((slice) => slice.security?.id === securityId);
  return CHART_SERIES_COLORS[sliceIndex] ?? colors.chartOther;
}

export function getSliceColor(slices, { kind, security }, colors) {
  if (kind === 'holding') return getSecurityColor(slices, security.id, colors);
  return kind === 'cash' ? colors.chartCash : colors.chartOther;
}
