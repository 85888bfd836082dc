import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, FittedText, Icon, RowFrame, Text } from '@/components/ui';
import { getLevel } from '@/domain/grid';
import { computeBasisPoints } from '@/domain/money';
import { formatPrice, formatSignedPercent } from '@/lib/numberFormat';
import { SPACING } from '@/theme';

import { openTradeEntry } from '../../common/navigation';

function NextLevelCard({ summary, side }) {
  const { t } = useTranslation();
  const { security, gridLevels, latestLevelIndex, valuationPriceMilli } = summary;
  const level = getLevel(gridLevels, latestLevelIndex + (side === 'buy' ? -1 : 1));
  const recordTrade = () => openTradeEntry(security.id, { side, priceMilli: level.priceMilli });

  return (
    <Card style={styles.card}>
      <RowFrame style={styles.frame} onPress={level && recordTrade}>
        <View style={styles.texts}>
          <FittedText variant="caption" tone="secondary">
            {t(side === 'buy' ? 'grid.nextLevelDown' : 'grid.nextLevelUp')}
          </FittedText>
          {level ? (
            <View style={styles.figures}>
              <FittedText weight={600}>{formatPrice(level.priceMilli)}</FittedText>
              {valuationPriceMilli !== null && (
                <FittedText variant="caption" tone="secondary">
                  {formatSignedPercent(computeBasisPoints(level.priceMilli - valuationPriceMilli, valuationPriceMilli))}
                </FittedText>
              )}
            </View>
          ) : (
            <Text tone="secondary" weight={500}>
              {t('grid.noFurtherLevel')}
            </Text>
          )}
        </View>
        {level && <Icon name="add-circle" size={24} tone={side} />}
      </RowFrame>
    </Card>
  );
}

/** The levels on either side of the latest trade's level, each a shortcut to Trade Entry. */
export function NextLevelCards({ summary }) {
  return (
    <View style={styles.cards}>
      <NextLevelCard summary={summary} side="buy" />
      <NextLevelCard summary={summary} side="sell" />
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { flexDirection: 'row', gap: SPACING.cardGap },
  card: { flex: 1, padding: 0 },
  frame: { flexGrow: 1, paddingRight: 10, gap: 2 },
  texts: { flex: 1, gap: 1 },
  figures: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 4 },
});
