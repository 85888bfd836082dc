import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FigureCells, GroupTitle, IconTile, ListRow, Notice, RadioRow, RowGroup } from '@/components/ui';
import { listStrategyChanges } from '@/csv/planImport';
import { countRecords, getSecurityTitle } from '@/domain/position';
import { useFormatters } from '@/i18n/useFormatters';
import { formatNumber } from '@/lib/numberFormat';
import { usePositions } from '@/store/hooks';
import { SPACING } from '@/theme';

import { PagedRowGroup } from '../common/PagedRowGroup';
import { describeMerge, describeStrategyChange } from './describePlan';

/** Everything in the import preview above the list of skipped rows. */
export function ImportSummary({ modes, mode, plans, onSelectMode }) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const positions = usePositions();
  const plan = plans[mode];
  const skippedRowCount = plan.skippedRows.length;
  const strategyChanges = listStrategyChanges(positions, plan.positions);
  const cells = [
    { label: t('securities.title'), value: formatNumber(plan.securityCount) },
    { label: t('detail.tabs.trades'), value: formatNumber(plan.tradeCount) },
    {
      label: t('backup.skippedRows'),
      value: formatNumber(skippedRowCount),
      tone: skippedRowCount > 0 ? 'warning' : 'text',
    },
  ];

  function describeMode(name) {
    if (name === 'merge') return describeMerge(plans.merge, t, formatters);
    if (name === 'restore') return t('backup.restoreDescription');
    if (positions.length === 0) return t('backup.replaceEmptyDescription');
    return t('backup.replaceDescription', { records: formatters.formatRecordCounts(countRecords(positions)) });
  }

  function renderStrategyChange(change) {
    return (
      <ListRow
        key={change.security.id}
        leading={<IconTile name="options-outline" tone="warning" />}
        title={getSecurityTitle(change.security)}
        subtitle={describeStrategyChange(change, t, formatters)}
      />
    );
  }

  return (
    <View style={styles.summary}>
      <RowGroup>
        <FigureCells cells={cells} valueVariant="headline" />
      </RowGroup>
      {plan.error && <Notice tone="error">{formatters.formatError(plan.error)}</Notice>}
      <GroupTitle>{t('backup.howToImport')}</GroupTitle>
      <RowGroup>
        {modes.map((name) => (
          <RadioRow
            key={name}
            title={t(`backup.modes.${name}`)}
            subtitle={describeMode(name)}
            isSelected={name === mode}
            onPress={() => onSelectMode(name)}
          />
        ))}
      </RowGroup>
      {strategyChanges.length > 0 && (
        <>
          <GroupTitle>{t('backup.strategyChanges')}</GroupTitle>
          <PagedRowGroup items={strategyChanges} renderRow={renderStrategyChange} />
        </>
      )}
      {skippedRowCount > 0 && <GroupTitle>{t('backup.skippedRows')}</GroupTitle>}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.cardGap, paddingBottom: SPACING.cardGap },
});
