import { LinearGradient } from 'expo-linear-gradient';

import { useColors } from '@/theme';

const TOP_LEFT = { x: 0, y: 0 };
const BOTTOM_RIGHT = { x: 1, y: 1 };

export function HeaderGradient(viewProps) {
  const colors = useColors();
  return (
    <LinearGradient
      colors={[colors.headerStart, colors.headerEnd]}
      start={TOP_LEFT}
      end={BOTTOM_RIGHT}
      {...viewProps}
    />
  );
}
