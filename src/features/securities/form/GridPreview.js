import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { GridPositionBar } from '@/components/charts/GridPositionBar';
import { FittedText, Notice, Row, Text } from '@/components/ui';
import { buildGridLevels, computeCashRequirement, getLevel } from '@/domain/grid';
import { useFormatters } from '@/i18n/useFormatters';
import { formatMoney, formatPrice } from '@/lib/numberFormat';
import { createThemedStyles, RADII } from '@/theme';

import { useNumberValue } from '../../common/useNumberValue';

function LevelFigure({ level, align }) {
  const { formatLevel } = useFormatters();
  const styles = useStyles();
  return (
    <View accessible style={styles.column}>
      <Text variant="caption" tone="secondary" align={align}>
        {formatLevel(level.levelIndex)}
      </Text>
      <FittedText weight={600} align={align}>
        {formatPrice(level.priceMilli)}
      </FittedText>
    </View>
  );
}

/** The range of the grid being typed, and the cash that its buy levels need. */
export function GridPreview({ control }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const draft = {
    startPrice: useNumberValue(control, 'startPrice'),
    stepPct: useNumberValue(control, 'stepPct'),
    sharesPerLevel: useNumberValue(control, 'sharesPerLevel'),
    levels: useNumberValue(control, 'levels'),
    feeRate: useNumberValue(control, 'feeRate') ?? 0,
    minFee: useNumberValue(control, 'minFee') ?? 0,
  };
  if (Object.values(draft).includes(undefined)) return <Notice>{t('securityForm.previewHint')}</Notice>;

  const gridLevels = buildGridLevels(draft);
  const { requiredCashCents, lowerLevelCount } = computeCashRequirement(draft, 0);
  const omittedLevelCount = draft.levels - lowerLevelCount;
  return (
    <View style={styles.preview}>
      <Row>
        <LevelFigure level={gridLevels.at(-1)} align="left" />
        <LevelFigure level={getLevel(gridLevels, 0)} align="center" />
        <LevelFigure level={gridLevels[0]} align="right" />
      </Row>
      <GridPositionBar gridLevels={gridLevels} markedLevelIndex={0} isOnTint />
      <Row accessible>
        <Text variant="caption" tone="secondary" style={styles.column}>
          {t('securityForm.cashToFill', { count: lowerLevelCount })}
        </Text>
        <FittedText weight={600} style={styles.cash}>
          {formatMoney(requiredCashCents)}
        </FittedText>
      </Row>
      {omittedLevelCount > 0 && (
        <Text variant="caption" tone="secondary">
          {t('securityForm.omittedLevels', { count: omittedLevelCount })}
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  preview: { padding: 12, gap: 9, borderRadius: RADII.control, backgroundColor: colors.primaryTint },
  column: { flex: 1 },
  cash: { maxWidth: '55%' },
}));
