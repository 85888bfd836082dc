import { Tabs } from 'expo-router/js-tabs';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, Text } from '@/components/ui';
import { useColors } from '@/theme';

const TAB_BAR_HEIGHT = 55;

function buildTabOptions(title, iconName) {
  const getTone = (focused) => (focused ? 'primary' : 'secondary');
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ focused }) => (
      <Icon name={focused ? iconName : `${iconName}-outline`} size={23} tone={getTone(focused)} />
    ),
    tabBarLabel: ({ focused }) => (
      <Text variant="label" tone={getTone(focused)}>
        {title}
      </Text>
    ),
  };
}

export function TabsLayout() {
  const { t } = useTranslation();
  const colors = useColors();
  const { bottom } = useSafeAreaInsets();
  const tabBarStyle = {
    height: TAB_BAR_HEIGHT + bottom,
    backgroundColor: colors.surface,
    borderColor: colors.border,
    elevation: 0,
  };
  return (
    <Tabs screenOptions={{ headerShown: false, tabBarLabelPosition: 'below-icon', tabBarStyle }}>
      <Tabs.Screen name="index" options={buildTabOptions(t('securities.title'), 'layers')} />
      <Tabs.Screen name="funds" options={buildTabOptions(t('funds.title'), 'pie-chart')} />
      <Tabs.Screen name="settings" options={buildTabOptions(t('settings.title'), 'settings')} />
    </Tabs>
  );
}
