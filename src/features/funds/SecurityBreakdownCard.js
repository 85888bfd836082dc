import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge, CardTitle, FittedText, Icon, Meter, OptionSheet, Row, Text, Touchable } from '@/components/ui';
import { computeCapitalUsagePercent } from '@/domain/funds';
import { getSecurityTitle } from '@/domain/position';
import { useFormatters } from '@/i18n/useFormatters';
import { SIZES, SPACING, useColors } from '@/theme';

import { openSecurity } from '../common/navigation';
import { PagedRowGroup } from '../common/PagedRowGroup';
import { ProfitText, ReturnBadge } from '../common/ProfitFigures';
import { getSecurityColor } from './sliceColors';

const SORT_FIELDS = { profit: 'profitCents', return: 'returnBasisPoints', holdingValue: 'holdingValueCents' };

/** Sorts from the highest value; a null return comes last. */
function sortSummaries(summaries, fieldName) {
  const getValue = (summary) => summary[fieldName] ?? -Number.MAX_VALUE;
  return [...summaries].sort((left, right) => getValue(right) - getValue(left));
}

function BreakdownRow({ summary, color }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { security, isCashNegative } = summary;
  const usagePercent = computeCapitalUsagePercent(summary);
  return (
    <Touchable style={styles.row} onPress={() => openSecurity(security.id)}>
      <Row isSpread style={styles.wrapping}>
        <Row gap={4} style={styles.identity}>
          <Text weight={600} style={styles.name}>
            {getSecurityTitle(security)}
          </Text>
          {security.name !== '' && (
            <Text variant="caption" tone="secondary">
              {security.code}
            </Text>
          )}
        </Row>
        <Row style={styles.figures}>
          <ProfitText variant="body" weight={600} cents={summary.profitCents} />
          <ReturnBadge basisPoints={summary.returnBasisPoints} />
        </Row>
      </Row>
      <Row isSpread>
        <FittedText variant="caption" tone="secondary">
          {t('breakdown.holding', { amount: formatMoney(summary.holdingValueCents) })}
        </FittedText>
        <FittedText variant="caption" tone={isCashNegative ? 'warning' : 'secondary'}>
          {t('breakdown.cash', { amount: formatMoney(summary.cashCents) })}
        </FittedText>
      </Row>
      <Row isSpread>
        <View style={styles.meter}>
          <Meter fraction={isCashNegative ? 1 : (usagePercent ?? 0) / 100} color={color} />
        </View>
        <FittedText variant="caption" tone="secondary">
          {usagePercent === null
            ? t('breakdown.noCapital')
            : t('breakdown.capitalUsed', { percent: usagePercent, capital: formatMoney(summary.capitalCents) })}
        </FittedText>
      </Row>
      {isCashNegative && (
        <Row>
          <Badge tone="warning" label={t('funds.spentBeyondCapital')} />
        </Row>
      )}
    </Touchable>
  );
}

export function SecurityBreakdownCard({ summaries, slices }) {
  const { t } = useTranslation();
  const colors = useColors();
  const [sortName, setSortName] = useState('profit');
  const [isSortSheetOpen, setIsSortSheetOpen] = useState(false);
  const sortOptions = Object.keys(SORT_FIELDS).map((name) => ({ value: name, label: t(`breakdown.sort.${name}`) }));
  const sortLabel = t(`breakdown.sort.${sortName}`);

  const header = (
    <Row isSpread style={styles.header}>
      <CardTitle>{t('funds.bySecurity')}</CardTitle>
      <Touchable
        aria-label={`${t('breakdown.sortBy')}: ${sortLabel}`}
        style={styles.sortButton}
        onPress={() => setIsSortSheetOpen(true)}
      >
        <Text variant="label" tone="primary">
          {sortLabel}
        </Text>
        <Icon name="swap-vertical" size={14} tone="primary" />
      </Touchable>
    </Row>
  );

  function renderRow(summary) {
    const { id } = summary.security;
    return <BreakdownRow key={id} summary={summary} color={getSecurityColor(slices, id, colors)} />;
  }

  return (
    <>
      <PagedRowGroup header={header} items={sortSummaries(summaries, SORT_FIELDS[sortName])} renderRow={renderRow} />
      {isSortSheetOpen && (
        <OptionSheet
          title={t('breakdown.sortBy')}
          options={sortOptions}
          value={sortName}
          onChange={setSortName}
          onClose={() => setIsSortSheetOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { paddingLeft: SPACING.cardPadding },
  sortButton: {
    minHeight: SIZES.touchTarget,
    paddingHorizontal: SPACING.cardPadding,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 3,
  },
  row: { paddingHorizontal: SPACING.cardPadding, paddingVertical: 11, gap: 6 },
  wrapping: { flexWrap: 'wrap', rowGap: 2 },
  identity: { maxWidth: '100%', alignItems: 'baseline' },
  name: { flexShrink: 1 },
  figures: { maxWidth: '100%', marginLeft: 'auto' },
  meter: { width: '46%' },
});
