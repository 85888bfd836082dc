import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  FittedText,
  getExtendedTargetStyle,
  getVerticalHitSlop,
  Icon,
  IconButton,
  Row,
  Text,
  Touchable,
  useHasLongFigure,
} from '@/components/ui';
import { useFormatters } from '@/i18n/useFormatters';
import { useLedgerActions, usePreference } from '@/store/hooks';
import { createThemedStyles, RADII, SIZES, SPACING } from '@/theme';

import { openPriceUpdate } from '../common/navigation';
import { useAsyncAction } from '../common/useAsyncAction';
import { buildFundsFormulas } from './buildFundsFormulas';
import { FundsFormulaSheet } from './FundsFormulaSheet';

const PILL_HEIGHT = 28;
const TILE_FIGURE_NAMES = ['totalInvested', 'cash', 'holdingValue'];

function HeaderButtons({ hasSecurities }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { updateSettings } = useLedgerActions();
  const isAmountMasked = usePreference('isAmountMasked');
  const toggleMask = useAsyncAction(() => updateSettings({ isAmountMasked: !isAmountMasked }));
  return (
    <>
      <IconButton
        variant="header"
        icon={isAmountMasked ? 'eye-off' : 'eye'}
        label={t(isAmountMasked ? 'funds.showAmounts' : 'funds.hideAmounts')}
        onPress={toggleMask}
      />
      {hasSecurities && (
        <Touchable
          aria-label={t('prices.title')}
          hitSlop={getVerticalHitSlop(SIZES.iconButton)}
          style={[styles.translucent, styles.pricesButton]}
          onPress={() => openPriceUpdate()}
        >
          <Icon name="pricetag" size={14} tone="onHeader" />
          <Text variant="label" tone="onHeader">
            {t('prices.title')}
          </Text>
        </Touchable>
      )}
    </>
  );
}

function NegativeCashBadge({ summaries }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { security } = summaries.find((summary) => summary.isCashNegative);
  return (
    <Touchable
      hitSlop={getVerticalHitSlop(SIZES.iconButton)}
      style={styles.warning}
      onPress={() => openPriceUpdate(security.id)}
    >
      <Icon name="alert-circle" size={16} tone="warning" />
      <Text variant="label" tone="warning" style={styles.stretched}>
        {t('funds.spentBeyondCapital')}
      </Text>
      <Text variant="label" tone="warning">
        {t('funds.setCapital')}
      </Text>
      <Icon name="chevron-forward" size={14} tone="warning" />
    </Touchable>
  );
}

/** The six headline figures. Each one opens the sheet with its formula. */
export function FundsHeader({ funds: { totals, summaries } }) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const styles = useStyles();
  const formulas = buildFundsFormulas(totals, t, formatters);
  const areTilesStacked = useHasLongFigure(TILE_FIGURE_NAMES.map((name) => formulas[name].result));
  const [openFigureName, setOpenFigureName] = useState(null);

  function getFigureProps(name) {
    return {
      'aria-label': `${formulas[name].title}, ${formulas[name].result}`,
      onPress: () => setOpenFigureName(name),
    };
  }

  return (
    <View style={styles.header}>
      <Row>
        <Text variant="title" tone="onHeader" role="heading" style={styles.stretched}>
          {t('funds.title')}
        </Text>
        <HeaderButtons hasSecurities={summaries.length > 0} />
      </Row>
      <View>
        <Touchable {...getFigureProps('totalAssets')}>
          <Text variant="caption" weight={500} tone="onHeader">
            {formulas.totalAssets.title}
          </Text>
          <FittedText variant="display" tone="onHeader">
            {formatters.formatCurrency(totals.assetsCents)}
          </FittedText>
        </Touchable>
        <Row gap={12} style={styles.pill}>
          {['totalProfit', 'overallReturn'].map((name) => (
            <Touchable
              key={name}

              style={styles.pillFigure}
              {...getFigureProps(name)}
            >
              <Text variant="caption" tone="secondary">
                {formulas[name].title}
              </Text>
              <FittedText variant="body" weight={600} tone={formulas[name].resultTone}>
                {formulas[name].result}
              </FittedText>
            </Touchable>
          ))}
        </Row>
      </View>
      <View style={[styles.tiles, !areTilesStacked && styles.tileColumns]}>
        {TILE_FIGURE_NAMES.map((name) => (
          <Touchable
            key={name}
            style={[styles.translucent, styles.tile, areTilesStacked ? styles.stackedTile : styles.stretched]}
            {...getFigureProps(name)}
          >
            <FittedText variant="caption" tone="onHeader">
              {formulas[name].title}
            </FittedText>
            <FittedText weight={600} tone="onHeader">
              {formulas[name].result}
            </FittedText>
          </Touchable>
        ))}
      </View>
      {totals.isCashNegative && <NegativeCashBadge summaries={summaries} />}
      {openFigureName && (
        <FundsFormulaSheet
          formula={formulas[openFigureName]}
          summaries={summaries}
          onClose={() => setOpenFigureName(null)}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: { paddingHorizontal: SPACING.gutter, paddingTop: 8, paddingBottom: 18, gap: 14 },
  stretched: { flex: 1 },
  translucent: { borderWidth: 1, borderColor: colors.headerTileBorder, backgroundColor: colors.headerTile },
  pricesButton: {
    minHeight: SIZES.iconButton,
    paddingHorizontal: 12,
    borderRadius: RADII.pill,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  pill: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    marginTop: 4,
    paddingHorizontal: 12,
    borderRadius: PILL_HEIGHT / 2,
    flexWrap: 'wrap',
    backgroundColor: colors.surface,
  },
  pillFigure: {
    ...getExtendedTargetStyle(PILL_HEIGHT),
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  tiles: { gap: 8 },
  tileColumns: { flexDirection: 'row' },
  tile: { padding: 10, gap: 2, borderRadius: RADII.card, justifyContent: 'space-between' },
  stackedTile: { minHeight: SIZES.touchTarget, paddingHorizontal: 12, flexDirection: 'row', alignItems: 'center' },
  warning: {
    minHeight: SIZES.iconButton,
    marginTop: -4,
    paddingHorizontal: 12,
    borderRadius: RADII.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    backgroundColor: colors.warningTint,
  },
}));
