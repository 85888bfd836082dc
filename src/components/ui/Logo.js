import { Image } from 'react-native';

const CORNER_RADIUS_RATIO = 0.28;

export function Logo({ size }) {
  return (
    <Image
      aria-hidden
      source={require('../../../assets/icon.png')}
      style={{ width: size, height: size, borderRadius: size * CORNER_RADIUS_RATIO }}
    />
  );
}
