import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon, Row, Text } from '@/components/ui';

export function DisclaimerText() {
  const { t } = useTranslation();
  return (
    <>
      <Text tone="secondary">{t('disclaimer.text')}</Text>
      <Row style={styles.privacy}>
        <Icon name="lock-closed" size={14} tone="primary" />
        <Text variant="caption" tone="secondary" style={styles.privacyText}>
          {t('disclaimer.privacy')}
        </Text>
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  privacy: { marginTop: 8 },
  privacyText: { flex: 1 },
});
