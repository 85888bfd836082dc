import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, MessageView, Screen, Text } from '@/components/ui';
import { selectFunds } from '@/store/selectors';
import { RADII, SPACING } from '@/theme';

import { GradientScrollView } from '../common/GradientScrollView';
import { openNewSecurity, openSecurities } from '../common/navigation';
import { ProfitSourcesCard } from '../common/ProfitSourcesCard';
import { AssetsCard } from './AssetsCard';
import { FundsHeader } from './FundsHeader';
import { MonthlyProfitCard } from './MonthlyProfitCard';
import { ProfitOverTimeCard } from './ProfitOverTimeCard';
import { RequiredCashCard } from './RequiredCashCard';
import { SecurityBreakdownCard } from './SecurityBreakdownCard';
import { useFocusedPositions } from './useFocusedPositions';

function NoFundsView({ hasArchived }) {
  const { t } = useTranslation();
  if (hasArchived) {
    return (
      <MessageView
        icon="archive-outline"
        title={t('securities.allArchivedTitle')}
        message={t('funds.allArchivedMessage')}
      >
        <Button label={t('common.goToSecurities')} onPress={openSecurities} />
      </MessageView>
    );
  }
  return (
    <MessageView icon="pie-chart-outline" title={t('funds.emptyTitle')} message={t('funds.emptyMessage')}>
      <Button icon="add" label={t('securities.add')} onPress={openNewSecurity} />
    </MessageView>
  );
}

function FundsCards({ funds: { summaries, totals, allocation, profitSeries, profitSources, monthlyProfit } }) {
  const lastPoint = profitSeries.at(-1);
  return (
    <>
      <AssetsCard allocation={allocation} totals={totals} />
      <SecurityBreakdownCard summaries={summaries} slices={allocation.slices} />
      <ProfitOverTimeCard series={profitSeries} />
      {lastPoint && <ProfitSourcesCard profitSources={profitSources} totals={totals} />}
      {lastPoint && <MonthlyProfitCard monthlyProfit={monthlyProfit} lastDayNumber={lastPoint.dayNumber} />}
      <RequiredCashCard summaries={summaries} totals={totals} />
    </>
  );
}

const FundsPanel = memo(function FundsPanel({ funds }) {
  const { t } = useTranslation();
  const hasArchived = funds.archivedCount > 0;
  return (
    <Screen hasTopInset={false}>
      <GradientScrollView header={<FundsHeader funds={funds} />} headerStyle={styles.header}>
        <View style={styles.cards}>
          {funds.summaries.length > 0 ? <FundsCards funds={funds} /> : <NoFundsView hasArchived={hasArchived} />}
          {hasArchived && (
            <Text variant="caption" tone="secondary" align="center">
              {t('funds.archivedFootnote', { count: funds.archivedCount })}
            </Text>
          )}
        </View>
      </GradientScrollView>
    </Screen>
  );
});

export function FundsScreen() {
  return <FundsPanel funds={selectFunds(useFocusedPositions())} />;
}

const styles = StyleSheet.create({
  header: { borderBottomLeftRadius: RADII.sheet, borderBottomRightRadius: RADII.sheet },
  cards: { flexGrow: 1, padding: SPACING.gutter, paddingTop: 12, gap: SPACING.cardGap },
});
