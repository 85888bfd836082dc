import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FittedText, IconTile, ListRow, OptionSheet } from '@/components/ui';
import { useLedgerActions, usePreference } from '@/store/hooks';

import { useAsyncAction } from '../common/useAsyncAction';

/** A row that shows the setting `name` and opens a sheet of its `values`. */
export function PreferenceRow({ name, icon, values }) {
  const { t } = useTranslation();
  const { updateSettings } = useLedgerActions();
  const currentValue = usePreference(name);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const savePreference = useAsyncAction((value) => updateSettings({ [name]: value }));
  const options = values.map((value) => ({ value, label: t(`settings.options.${value}`) }));
  return (
    <>
      <ListRow
        leading={<IconTile name={icon} />}
        title={t(`settings.${name}`)}
        trailing={
          <FittedText variant="body" tone="secondary">
            {t(`settings.options.${currentValue}`)}
          </FittedText>
        }
        hasChevron
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <OptionSheet
          title={t(`settings.${name}`)}
          options={options}
          value={currentValue}
          onChange={savePreference}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
