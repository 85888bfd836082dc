import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Text } from '@/components/ui';
import { selectProfitSeries, selectProfitSources, selectSummary } from '@/store/selectors';
import { SPACING } from '@/theme';

import { openTradeEntry } from '../../common/navigation';
import { ProfitChartCard } from '../../common/ProfitChartCard';
import { ProfitText } from '../../common/ProfitFigures';
import { ProfitSourcesCard } from '../../common/ProfitSourcesCard';

function renderHeading({ dateText, profitCents }) {
  return (
    <>
      <Text variant="caption" tone="secondary">
        {dateText}
      </Text>
      <ProfitText variant="title" cents={profitCents} />
    </>
  );
}

export function ChartTab({ position }) {
  const { t } = useTranslation();
  const series = selectProfitSeries(position);
  const recordButton = (
    <Button label={t('tradeEntry.newTitle')} onPress={() => openTradeEntry(position.security.id, { side: 'buy' })} />
  );
  return (
    <View style={styles.cards}>
      <ProfitChartCard series={series} renderHeading={renderHeading} emptyAction={recordButton} />
      {series.length > 0 && (
        <ProfitSourcesCard profitSources={selectProfitSources(position)} totals={selectSummary(position)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { gap: SPACING.cardGap },
});
