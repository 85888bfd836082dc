import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/theme';

import { IconButton } from './IconButton';
import { Row } from './Row';
import { Text } from './Text';
import { TitleBlock } from './TitleBlock';

/** The title of a tab. `children` are its buttons. */
export function TabTitleBar({ overline, title, children }) {
  return (
    <Row style={styles.bar}>
      <View style={styles.titles}>
        <Text variant="caption" tone="secondary">
          {overline}
        </Text>
        <Text variant="title" role="heading">
          {title}
        </Text>
      </View>
      {children}
    </Row>
  );
}

/** The title of a stack screen. `exitKind` is "back" or "close", and `children` are its other buttons. */
export function TitleBar({ title, subtitle, exitKind = 'back', onExit, children }) {
  const { t } = useTranslation();
  return (
    <Row gap={12} style={styles.bar}>
      <IconButton
        icon={exitKind === 'back' ? 'chevron-back' : 'close'}
        label={t(`common.${exitKind}`)}
        onPress={onExit}
      />
      <TitleBlock title={title} subtitle={subtitle} maxTitleLineCount={1} />
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: SPACING.gutter, paddingTop: 8, paddingBottom: SPACING.cardGap },
  titles: { flex: 1 },
});
