import { Defs, Path } from 'react-native-svg';

import { SignGradient, useGradientId } from './SignGradient';

/** Fills `path` with a tint that fades toward the zero line. */
export function SeriesArea({ path, ...gradientProps }) {
  const gradientId = useGradientId();
  return (
    <>
      <Defs>
        <SignGradient id={gradientId} edgeOpacity={0.26} zeroOpacity={0.02} {...gradientProps} />
      </Defs>
      <Path d={path} fill={`url(#${gradientId})`} />
    </>
  );
}
