import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Button, FittedText, Icon, RowGroup, Touchable } from '@/components/ui';
import { getSecurityTitle } from '@/domain/position';
import { RADII, SPACING, useColors } from '@/theme';

import { openSecurity } from '../../common/navigation';
import { useSecurityCommands } from '../useSecurityCommands';
import { SecurityCard } from './SecurityCard';

function SwipeAction({ action: { icon, label, tone }, securityTitle, onPress }) {
  const colors = useColors();
  return (
    <Touchable
      aria-label={`${label} ${securityTitle}`}
      style={[styles.action, { backgroundColor: colors[tone] }]}
      onPress={onPress}
    >
      <Icon name={icon} size={20} tone="onAccent" />
      <FittedText variant="label" tone="onAccent">
        {label}
      </FittedText>
    </Touchable>
  );
}

/** A list row that opens its security. Its swipe actions are also screen reader actions. */
export const SwipeableSecurity = memo(function SwipeableSecurity({ position }) {
  const { t } = useTranslation();
  const { security } = position;
  const { toggleArchived, deleteSecurity } = useSecurityCommands(position);
  const actions = [
    !security.archived && {
      name: 'archive',
      label: t('common.archive'),
      icon: 'archive-outline',
      tone: 'secondary',
      onSelect: toggleArchived,
    },
    { name: 'delete', label: t('common.delete'), icon: 'trash-outline', tone: 'error', onSelect: deleteSecurity },
  ].filter(Boolean);

  function renderActions(_progress, _translation, swipeable) {
    function runAction(action) {
      swipeable.close();
      action.onSelect();
    }
    return (
      <View style={styles.actions}>
        {actions.map((action) => (
          <SwipeAction
            key={action.name}
            action={action}
            securityTitle={getSecurityTitle(security)}
            onPress={() => runAction(action)}
          />
        ))}
      </View>
    );
  }

  return (
    <Swipeable
      overshootRight={false}
      containerStyle={styles.container}
      childrenContainerStyle={styles.card}
      renderRightActions={renderActions}
    >
      <RowGroup>
        <Touchable
          accessibilityActions={actions.map(({ name, label }) => ({ name, label }))}
          onAccessibilityAction={({ nativeEvent }) =>
            actions.find(({ name }) => name === nativeEvent.actionName)?.onSelect()
          }
          onPress={() => openSecurity(security.id)}
        >
          <SecurityCard position={position} />
        </Touchable>
        {security.archived && (
          <Button variant="plain" icon="arrow-undo-outline" label={t('common.restore')} onPress={toggleArchived} />
        )}
      </RowGroup>
    </Swipeable>
  );
});

const styles = StyleSheet.create({
  container: { marginBottom: SPACING.cardGap },
  card: { marginHorizontal: SPACING.gutter },
  actions: { flexDirection: 'row', gap: 8, marginLeft: -8, paddingRight: SPACING.gutter },
  action: { width: 72, borderRadius: RADII.card, alignItems: 'center', justifyContent: 'center', gap: 2 },
});
