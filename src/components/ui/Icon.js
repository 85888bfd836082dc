import Ionicons from '@expo/vector-icons/Ionicons';
import { StyleSheet, View } from 'react-native';

import { RADII, SIZES, useColors } from '@/theme';

export function Icon({ name, size = 18, tone = 'text' }) {
  const colors = useColors();
  return <Ionicons name={name} size={size} color={colors[tone]} aria-hidden />;
}

/** A rounded square in the tint of `tone`, for an icon or a short label. */
export function TintedTile({ tone, children }) {
  const colors = useColors();
  return <View style={[styles.tile, { backgroundColor: colors[`${tone}Tint`] }]}>{children}</View>;
}

export function IconTile({ name, tone = 'primary' }) {
  return (
    <TintedTile tone={tone}>
      <Icon name={name} tone={tone} />
    </TintedTile>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: SIZES.iconButton,
    height: SIZES.iconButton,
    borderRadius: RADII.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
