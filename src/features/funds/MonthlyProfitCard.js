import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SignedBarChart } from '@/components/charts/SignedBarChart';
import { Card, CardTitle, FittedText, IconButton, Notice, Row, Text } from '@/components/ui';
import { getMonthNumber, getMonthStart } from '@/domain/calendar';
import { useFormatters } from '@/i18n/useFormatters';
import { SIZES } from '@/theme';

import { ProfitText } from '../common/ProfitFigures';

const PAGE_MONTH_COUNT = 12;

function CardHeading({ children }) {
  const { t } = useTranslation();
  return (
    <Row>
      <View style={styles.titles}>
        <CardTitle>{t('monthly.title')}</CardTitle>
        <Text variant="caption" tone="secondary">
          {t('monthly.subtitle')}
        </Text>
      </View>
      {children}
    </Row>
  );
}

/** Pages of twelve months, counted back from `lastMonthNumber`. The page shown is that of the selected month. */
function MonthlyBars({ monthlyProfit, lastMonthNumber }) {
  const { t } = useTranslation();
  const { formatMonth, formatSignedMoney } = useFormatters();
  const [pickedMonthNumber, setPickedMonthNumber] = useState(null);
  const selectedMonthNumber = Math.min(pickedMonthNumber ?? monthlyProfit.at(-1).monthNumber, lastMonthNumber);
  const pageIndex = Math.floor((lastMonthNumber - selectedMonthNumber) / PAGE_MONTH_COUNT);
  const firstMonthNumber = lastMonthNumber + 1 - (pageIndex + 1) * PAGE_MONTH_COUNT;
  const hasEarlierPage = monthlyProfit[0].monthNumber < firstMonthNumber;

  const bars = Array.from({ length: PAGE_MONTH_COUNT }, (_, index) => {
    const monthNumber = firstMonthNumber + index;
    const profitCents = monthlyProfit.find((entry) => entry.monthNumber === monthNumber)?.profitCents ?? 0;
    const monthText = formatMonth(getMonthStart(monthNumber));
    const description = `${monthText}, ${formatSignedMoney(profitCents)}`;
    return { key: monthNumber, label: String((monthNumber % 12) + 1), monthText, description, profitCents };
  });
  const selectedBar = bars[selectedMonthNumber - firstMonthNumber];

  return (
    <>
      <CardHeading>
        <View accessible style={styles.selection}>
          <ProfitText weight={600} cents={selectedBar.profitCents} />
          <Text variant="caption" tone="secondary">
            {selectedBar.monthText}
          </Text>
        </View>
      </CardHeading>
      <SignedBarChart bars={bars} selectedKey={selectedMonthNumber} onSelect={setPickedMonthNumber} />
      {(hasEarlierPage || pageIndex > 0) && (
        <Row isSpread>
          <IconButton
            icon="chevron-back"
            size={SIZES.chip}
            label={t('monthly.earlier')}
            disabled={!hasEarlierPage}
            onPress={() => setPickedMonthNumber(firstMonthNumber - 1)}
          />
          <FittedText
            variant="caption"
            tone="secondary"
          >{`${bars[0].monthText} – ${bars.at(-1).monthText}`}</FittedText>
          <IconButton
            icon="chevron-forward"
            size={SIZES.chip}
            label={t('monthly.later')}
            disabled={pageIndex === 0}
            onPress={() => setPickedMonthNumber(bars.at(-1).key + PAGE_MONTH_COUNT)}
          />
        </Row>
      )}
    </>
  );
}

export function MonthlyProfitCard({ monthlyProfit, lastDayNumber }) {
  const { t } = useTranslation();
  return (
    <Card>
      {monthlyProfit.length > 0 ? (
        <MonthlyBars monthlyProfit={monthlyProfit} lastMonthNumber={getMonthNumber(lastDayNumber)} />
      ) : (
        <>
          <CardHeading />
          <Notice>{t('monthly.empty')}</Notice>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  titles: { flex: 1 },
  selection: { maxWidth: '42%', alignItems: 'flex-end', gap: 1 },
});
