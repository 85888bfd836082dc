import { StyleSheet, View } from 'react-native';

/** A horizontal, vertically centred layout. `isSpread` pushes the children to both ends. */
export function Row({ gap = 8, isSpread = false, style, ...viewProps }) {
  return <View style={[styles.row, isSpread && styles.spread, { columnGap: gap }, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  spread: { justifyContent: 'space-between' },
});
