import { StyleSheet, View } from 'react-native';

import { RADII, useColors } from '@/theme';

import { Icon } from './Icon';
import { Text } from './Text';

/** An empty, no-match, not-found or error state. It shows `illustration` or else `icon`; `children` are its actions. */
export function MessageView({ icon, illustration, tone = 'primary', title, message, children }) {
  const colors = useColors();
  return (
    <View style={styles.container}>
      <View style={[styles.disc, { backgroundColor: colors[`${tone}Tint`] }]}>
        {illustration ?? <Icon name={icon} size={34} tone={tone} />}
      </View>
      <Text variant="heading" role="heading" align="center">
        {title}
      </Text>
      <Text tone="secondary" align="center" style={styles.message}>
        {message}
      </Text>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 16,
    paddingVertical: 24,
    gap: 6,
  },
  disc: {
    padding: 24,
    marginBottom: 14,
    aspectRatio: 1,
    borderRadius: RADII.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  message: { maxWidth: 290 },
  actions: { marginTop: 12, alignItems: 'center', gap: 6 },
});
