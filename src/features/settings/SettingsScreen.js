import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Badge,
  Card,
  GroupTitle,
  Icon,
  IconTile,
  ListRow,
  RowGroup,
  Screen,
  ScrollColumn,
  TabTitleBar,
  Text,
} from '@/components/ui';
import { countRecords } from '@/domain/position';
import { useFormatters } from '@/i18n/useFormatters';
import { usePositions } from '@/store/hooks';
import { createThemedStyles } from '@/theme';

import { showImportDraft } from '../backup/importDraft';
import { useImportPicker } from '../backup/useImportPicker';
import { useLedgerExport } from '../backup/useLedgerExport';
import { openDisclaimer } from '../common/navigation';
import { PreferenceRow } from './PreferenceRow';

export function SettingsScreen() {
  const { t } = useTranslation();
  const { formatRecordCounts } = useFormatters();
  const styles = useStyles();
  const recordCounts = countRecords(usePositions());
  const exportLedger = useLedgerExport();
  const pickImportFile = useImportPicker(showImportDraft);

  return (
    <Screen>
      <TabTitleBar overline={t('settings.overline')} title={t('settings.title')} />
      <ScrollColumn>
        <Card style={styles.records}>
          <ListRow
            leading={<Icon name="shield-checkmark" size={28} tone="primary" />}
            title={formatRecordCounts(recordCounts)}
            subtitle={t('settings.onlyOnThisPhone')}
          />
        </Card>

        <GroupTitle>{t('settings.backup')}</GroupTitle>
        <RowGroup>
          <ListRow
            leading={<IconTile name="share-outline" />}
            title={t('backup.export')}
            subtitle={t('backup.exportHint')}
            hasChevron
            onPress={exportLedger}
          />
          <ListRow
            leading={<IconTile name="download-outline" />}
            title={t('backup.import')}
            subtitle={t('backup.importHint')}
            hasChevron
            onPress={pickImportFile}
          />
        </RowGroup>

        <GroupTitle>{t('settings.display')}</GroupTitle>
        <RowGroup>
          <PreferenceRow name="language" icon="language" values={['system', 'zh', 'en']} />
          <PreferenceRow name="appearance" icon="contrast" values={['system', 'light', 'dark']} />
          <ListRow
            leading={<IconTile name="trending-up-outline" />}
            title={t('settings.colors')}
            subtitle={t('settings.colorsHint')}
            trailing={
              <View style={styles.colorBadges}>
                <Badge tone="profit" label={t('settings.redUp')} />
                <Badge tone="loss" label={t('settings.greenDown')} />
              </View>
            }
          />
        </RowGroup>

        <GroupTitle>{t('settings.about')}</GroupTitle>
        <RowGroup>
          <ListRow
            leading={<IconTile name="document-text-outline" />}
            title={t('disclaimer.title')}
            hasChevron
            onPress={openDisclaimer}
          />
          <ListRow
            leading={<IconTile name="information-circle-outline" />}
            title={t('settings.version')}
            trailing={<Text tone="secondary">{Constants.expoConfig.version}</Text>}
          />
        </RowGroup>
      </ScrollColumn>
    </Screen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  records: {
    paddingHorizontal: 0,
    paddingVertical: 5,
    borderColor: colors.primaryMuted,
    backgroundColor: colors.primaryTint,
  },
  colorBadges: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: 4 },
}));
