import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CardTitle, IconTile, ListRow, RowFrame, RowGroup, Text } from '@/components/ui';
import { useFormatters } from '@/i18n/useFormatters';
import { createThemedStyles } from '@/theme';

import { ProfitText } from './ProfitFigures';

const SOURCES = [
  { name: 'grid', icon: 'repeat-outline', fieldName: 'gridProfitCents' },
  { name: 'intraday', icon: 'flash-outline', fieldName: 'intradayProfitCents' },
  { name: 'openLots', icon: 'hourglass-outline', fieldName: 'openLotProfitCents' },
];

/** `totals` is a security's summary or the funds totals. */
export function ProfitSourcesCard({ profitSources, totals }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const styles = useStyles();
  return (
    <RowGroup>
      <RowFrame>
        <CardTitle>{t('profitSources.title')}</CardTitle>
      </RowFrame>
      {SOURCES.map(({ name, icon, fieldName }) => (
        <ListRow
          key={name}
          leading={<IconTile name={icon} />}
          title={t(`profitSources.${name}`)}
          subtitle={t(`profitSources.${name}Hint`)}
          trailing={<ProfitText cents={profitSources[fieldName]} />}
        />
      ))}
      <RowFrame style={styles.total}>
        <View style={styles.totalLabels}>
          <Text weight={600}>{t('profitSources.total')}</Text>
          <Text variant="caption" tone="secondary">
            {t('profitSources.afterFees', { amount: formatMoney(totals.totalFeeCents) })}
          </Text>
        </View>
        <ProfitText cents={totals.profitCents} weight={600} style={styles.totalValue} />
      </RowFrame>
    </RowGroup>
  );
}

const useStyles = createThemedStyles((colors) => ({
  total: { backgroundColor: colors.background },
  totalLabels: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 4 },
  totalValue: { maxWidth: '50%' },
}));
