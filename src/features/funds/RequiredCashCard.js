import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge, CardTitle, FittedText, ListRow, Meter, Row, Text } from '@/components/ui';
import { computeShortfallCents } from '@/domain/funds';
import { getSecurityTitle } from '@/domain/position';
import { useFormatters } from '@/i18n/useFormatters';
import { formatPrice } from '@/lib/numberFormat';
import { SPACING, useColors } from '@/theme';

import { openSecurity } from '../common/navigation';
import { PagedRowGroup } from '../common/PagedRowGroup';

function ShortfallBadge({ shortfallCents }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  return <Badge tone="warning" label={t('requiredCash.short', { amount: formatMoney(shortfallCents) })} />;
}

function LabelledAmount({ label, cents, align }) {
  const { formatMoney } = useFormatters();
  return (
    <View accessible style={styles.amount}>
      <Text variant="caption" tone="secondary" align={align}>
        {label}
      </Text>
      <FittedText variant="heading" align={align}>
        {formatMoney(cents)}
      </FittedText>
    </View>
  );
}

function CoverageSummary({ totals }) {
  const { t } = useTranslation();
  const colors = useColors();
  const shortfallCents = computeShortfallCents(totals);
  return (
    <View style={styles.summary}>
      <View>
        <CardTitle>{t('requiredCash.title')}</CardTitle>
        <Text variant="caption" tone="secondary">
          {t('requiredCash.subtitle')}
        </Text>
      </View>
      <Row>
        <LabelledAmount label={t('requiredCash.needed')} cents={totals.requiredCashCents} align="left" />
        <LabelledAmount label={t('figures.cash')} cents={totals.cashCents} align="right" />
      </Row>
      <Meter
        height={8}
        fraction={totals.requiredCashCents / Math.max(totals.cashCents, 1)}
        color={shortfallCents > 0 ? colors.warningFill : colors.primary}
      />
      {shortfallCents > 0 && (
        <Row>
          <ShortfallBadge shortfallCents={shortfallCents} />
        </Row>
      )}
    </View>
  );
}

function RequirementRow({ summary }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { security, gridLevels, lowerLevelCount, requiredCashCents } = summary;
  const shortfallCents = computeShortfallCents(summary);
  const hasLowerLevels = lowerLevelCount > 0;
  const lowestPrice = formatPrice(gridLevels.at(-1).priceMilli);
  return (
    <ListRow
      title={getSecurityTitle(security)}
      subtitle={
        hasLowerLevels
          ? t('requiredCash.levels', { count: lowerLevelCount, price: lowestPrice })
          : t('requiredCash.noLevels')
      }
      trailing={
        <>
          <FittedText>{formatMoney(requiredCashCents)}</FittedText>
          {shortfallCents > 0 && <ShortfallBadge shortfallCents={shortfallCents} />}
          {shortfallCents === 0 && hasLowerLevels && (
            <Text variant="caption" tone="secondary">
              {t('requiredCash.covered')}
            </Text>
          )}
        </>
      }
      style={styles.row}
      onPress={() => openSecurity(security.id)}
    />
  );
}

export function RequiredCashCard({ summaries, totals }) {
  return (
    <PagedRowGroup
      header={<CoverageSummary totals={totals} />}
      items={summaries}
      renderRow={(summary) => <RequirementRow key={summary.security.id} summary={summary} />}
    />
  );
}

const styles = StyleSheet.create({
  summary: { padding: SPACING.cardPadding, gap: 9 },
  amount: { flex: 1 },
  row: { paddingVertical: 11 },
});
