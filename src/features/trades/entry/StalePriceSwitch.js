import { useTranslation } from 'react-i18next';
import { StyleSheet, Switch, View } from 'react-native';

import { ListRow, RowGroup } from '@/components/ui';
import { useFormatters } from '@/i18n/useFormatters';
import { formatPrice } from '@/lib/numberFormat';
import { useColors } from '@/theme';

/** Offers to unset a typed last price that is older than the trade at `tradedAt`. The whole row is the control. */
export function StalePriceSwitch({
  summary: { security, latestTrade, valuationPriceMilli },
  tradedAt,
  isOn,
  onChange,
}) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const colors = useColors();
  const isBackdated = latestTrade !== null && tradedAt < latestTrade.tradedAt;
  return (
    <RowGroup>
      <ListRow
        role="switch"
        aria-checked={isOn}
        title={t(isBackdated ? 'tradeEntry.valueAtLatestTrade' : 'tradeEntry.valueAtThisPrice')}
        subtitle={t('tradeEntry.replacesPrice', {
          price: formatPrice(valuationPriceMilli),
          date: formatDate(security.lastPriceAt),
        })}
        trailing={
          <View aria-hidden style={styles.indicator}>
            <Switch
              value={isOn}
              trackColor={{ false: colors.chartCash, true: colors.headerStart }}
              thumbColor={colors.switchThumb}
            />
          </View>
        }
        onPress={() => onChange(!isOn)}
      />
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  indicator: { pointerEvents: 'none' },
});
