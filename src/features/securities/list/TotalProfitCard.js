import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Chevron, FittedText, Row, Text, Touchable } from '@/components/ui';
import { useFormatters } from '@/i18n/useFormatters';

import { openFunds } from '../../common/navigation';
import { ProfitText, ReturnBadge } from '../../common/ProfitFigures';

export function TotalProfitCard({ totals }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  return (
    <Touchable accessibilityHint={t('securities.opensFunds')} onPress={openFunds}>
      <Card>
        <Row>
          <View style={styles.profit}>
            <Text variant="caption" tone="secondary">
              {t('figures.totalProfit')}
            </Text>
            <Row style={styles.profitFigures}>
              <ProfitText variant="title" cents={totals.profitCents} />
              <ReturnBadge basisPoints={totals.returnBasisPoints} />
            </Row>
          </View>
          <View style={styles.assets}>
            <Text variant="caption" tone="secondary">
              {t('figures.totalAssets')}
            </Text>
            <FittedText>{formatMoney(totals.assetsCents)}</FittedText>
          </View>
          <Chevron />
        </Row>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  profit: { flex: 1 },
  profitFigures: { flexWrap: 'wrap' },
  assets: { maxWidth: '40%', alignSelf: 'flex-start', alignItems: 'flex-end', gap: 5 },
});
