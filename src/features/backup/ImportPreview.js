import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ActionBar, Button, Icon, RowFrame, RowGroupItem, Screen, Text, TitleBar } from '@/components/ui';
import { useFormatters } from '@/i18n/useFormatters';
import { SPACING } from '@/theme';

import { ImportSummary } from './ImportSummary';
import { useImportPlan } from './useImportPlan';

function SkippedRow({ skippedRow: { rowNumber, error }, isFirst, isLast }) {
  const { t } = useTranslation();
  const { formatError } = useFormatters();
  return (
    <RowGroupItem isFirst={isFirst} isLast={isLast}>
      <RowFrame>
        <Icon name="warning" size={16} tone="warning" />
        <Text style={styles.reason}>{t('backup.skippedRow', { rowNumber, reason: formatError(error) })}</Text>
      </RowFrame>
    </RowGroupItem>
  );
}

/** Shows what importing `draft` in each of `modes` would do. Nothing changes until the user confirms. */
export function ImportPreview({ draft, modes, onClose }) {
  const { t } = useTranslation();
  const { mode, plans, selectMode, applyPlan } = useImportPlan(draft, modes[0], onClose);
  const { skippedRows, error } = plans[mode];
  return (
    <Screen>
      <TitleBar title={t('backup.import')} subtitle={draft.fileName} exitKind="close" onExit={onClose} />
      <FlashList
        data={skippedRows}
        keyExtractor={(skippedRow) => String(skippedRow.rowNumber)}
        renderItem={({ item, index }) => (
          <SkippedRow skippedRow={item} isFirst={index === 0} isLast={index === skippedRows.length - 1} />
        )}
        ListHeaderComponent={<ImportSummary modes={modes} mode={mode} plans={plans} onSelectMode={selectMode} />}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.list}
      />
      <ActionBar>
        <Button variant="outlined" tone="text" label={t('common.cancel')} isStretched onPress={onClose} />
        <Button
          tone={mode === 'merge' ? 'primary' : 'error'}
          label={t(`backup.modes.${mode}`)}
          disabled={error !== null}
          isStretched
          onPress={applyPlan}
        />
      </ActionBar>
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.gutter },
  reason: { flex: 1 },
});
