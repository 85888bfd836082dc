import { StyleSheet, View } from 'react-native';

import { RADII, useColors } from '@/theme';

import { Icon } from './Icon';
import { Text } from './Text';

/** A short explanation on a tinted background. */
export function Notice({ tone = 'secondary', children }) {
  const colors = useColors();
  return (
    <View style={[styles.notice, { backgroundColor: colors[`${tone}Tint`] }]}>
      <Icon name={tone === 'secondary' ? 'information-circle-outline' : 'alert-circle'} size={16} tone={tone} />
      <Text variant="caption" tone={tone} style={styles.text}>
        {children}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { padding: 10, borderRadius: RADII.control, flexDirection: 'row', gap: 6 },
  text: { flex: 1 },
});
