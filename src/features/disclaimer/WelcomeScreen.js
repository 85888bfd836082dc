import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActionBar, Button, Card, IconTile, ListRow, Logo, Screen, Text } from '@/components/ui';
import { useLedgerActions } from '@/store/hooks';
import { SPACING, useIsCompact } from '@/theme';

import { GradientScrollView } from '../common/GradientScrollView';
import { useAsyncAction } from '../common/useAsyncAction';
import { DisclaimerText } from './DisclaimerText';

const STEP_ICONS = { grid: 'options-outline', trades: 'swap-vertical-outline', results: 'stats-chart' };

function StepsCard() {
  const { t } = useTranslation();
  return (
    <Card style={styles.steps}>
      {Object.entries(STEP_ICONS).map(([name, icon]) => (
        <ListRow
          key={name}
          leading={<IconTile name={icon} />}
          title={t(`welcome.${name}`)}
          subtitle={t(`welcome.${name}Hint`)}
        />
      ))}
    </Card>
  );
}

/** On a small phone the disclaimer precedes the steps, so that it is on screen with the button that accepts it. */
export function WelcomeScreen() {
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  const { updateSettings } = useLedgerActions();
  const acceptDisclaimer = useAsyncAction(() => updateSettings({ disclaimerAccepted: true }));

  const header = (
    <View style={[styles.header, isCompact && styles.compactHeader]}>
      <Logo size={68} />
      <Text variant="display" tone="onHeader" role="heading" style={styles.name}>
        {t('app.name')}
      </Text>
      <Text variant="figure" weight={400} tone="onHeader">
        {t('app.tagline')}
      </Text>
    </View>
  );

  return (
    <Screen hasTopInset={false}>
      <GradientScrollView header={header}>
        <View style={[styles.body, !isCompact && styles.overlappingBody]}>
          {!isCompact && <StepsCard />}
          <View style={styles.disclaimer}>
            <Text variant="subheading" role="heading">
              {t('welcome.beforeYouStart')}
            </Text>
            <DisclaimerText />
          </View>
          {isCompact && <StepsCard />}
        </View>
      </GradientScrollView>
      <ActionBar isTransparent>
        <Button label={t('welcome.accept')} isStretched onPress={acceptDisclaimer} />
      </ActionBar>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: 28, paddingTop: 56, paddingBottom: 64 },
  compactHeader: { paddingHorizontal: 24, paddingTop: 24, paddingBottom: 24 },
  name: { marginTop: 20 },
  body: { paddingHorizontal: SPACING.gutter },
  overlappingBody: { marginTop: -28 },
  steps: { paddingHorizontal: 6, paddingVertical: 10, gap: 0, borderRadius: 22 },
  disclaimer: { paddingHorizontal: 8, paddingVertical: 22, gap: 4 },
});
