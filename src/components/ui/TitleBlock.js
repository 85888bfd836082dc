import { StyleSheet, View } from 'react-native';

import { Text } from './Text';

/** The heading and optional subtitle of a screen or a sheet. It fills the rest of its row. */
export function TitleBlock({ title, subtitle, maxTitleLineCount }) {
  return (
    <View style={styles.block}>
      <Text variant="heading" role="heading" numberOfLines={maxTitleLineCount}>
        {title}
      </Text>
      {Boolean(subtitle) && (
        <Text variant="caption" tone="secondary">
          {subtitle}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  block: { flex: 1 },
});
