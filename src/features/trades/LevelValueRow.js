import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ValueRow } from '@/components/ui';

import { LevelBadges } from './TradeParts';

/** The "Level" row of a trade: its badges, then `children`, which name the level. */
export function LevelValueRow({ trade, gridLevels, children }) {
  const { t } = useTranslation();
  return (
    <ValueRow label={t('fields.level')}>
      <View style={styles.value}>
        <LevelBadges trade={trade} gridLevels={gridLevels} />
        {children}
      </View>
    </ValueRow>
  );
}

const styles = StyleSheet.create({
  value: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 6,
  },
});
