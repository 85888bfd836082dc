import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Row, Text } from '@/components/ui';
import { getSecurityTitle } from '@/domain/position';
import { selectSummary } from '@/store/selectors';

import { FieldColumns, FormField } from '../../common/FormField';
import { PriceSourceCaption } from '../../common/PriceSourceCaption';

export function PriceEntryCard({ control, position, index, isCapitalFocused, onFocus, onNext }) {
  const { t } = useTranslation();
  const title = getSecurityTitle(position.security);

  function getFieldProps(name) {
    return {
      control,
      name,
      path: `entries.${index}.${name}`,
      'aria-label': `${t(`fields.${name}`)}, ${title}`,
      selectTextOnFocus: true,
      onFocus,
      onSubmitEditing: onNext,
    };
  }

  return (
    <Card>
      <Row isSpread>
        <Text variant="subheading" style={styles.title}>
          {title}
        </Text>
        <Text variant="caption" tone="secondary">
          {position.security.code}
        </Text>
      </Row>
      <FieldColumns>
        <View style={styles.price}>
          <FormField {...getFieldProps('lastPrice')} />
          <PriceSourceCaption summary={selectSummary(position)} />
        </View>
        <FormField {...getFieldProps('capital')} placeholder="0" suffix="¥" autoFocus={isCapitalFocused} />
      </FieldColumns>
    </Card>
  );
}

const styles = StyleSheet.create({
  title: { flexShrink: 1 },
  price: { gap: 4 },
});
