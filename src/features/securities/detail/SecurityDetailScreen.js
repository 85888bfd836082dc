import { useLocalSearchParams } from 'expo-router';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { ActionBar, Button, IconButton, Screen, TitleBar } from '@/components/ui';
import { getSecurityTitle } from '@/domain/position';
import { useFormatters } from '@/i18n/useFormatters';
import { usePosition } from '@/store/hooks';

import { closeScreen, openSecurityEditor, openTradeEntry } from '../../common/navigation';
import { NotFoundScreen } from '../../common/NotFoundScreen';
import { useSecurityCommands } from '../useSecurityCommands';
import { createDetailStore } from './createDetailStore';
import { DetailList } from './DetailList';
import { SecuritySwitcher } from './SecuritySwitcher';

function DetailActions({ position }) {
  const { t } = useTranslation();
  const { toggleArchived } = useSecurityCommands(position);
  const { id, archived } = position.security;
  if (archived)
    return <Button icon="arrow-undo-outline" label={t('common.restore')} isStretched onPress={toggleArchived} />;
  return ['buy', 'sell'].map((side) => (
    <Button key={side} tone={side} label={t(`side.${side}`)} isStretched onPress={() => openTradeEntry(id, { side })} />
  ));
}

export function SecurityDetailScreen() {
  const { t } = useTranslation();
  const { formatQty } = useFormatters();
  const { securityId } = useLocalSearchParams();
  const viewState = useStore(useMemo(() => createDetailStore(securityId), [securityId]));
  const position = usePosition(viewState.selectedSecurityId);
  if (!position) return <NotFoundScreen subject="security" />;

  const { security } = position;
  const subtitle = t('detail.subtitle', {
    code: security.code,
    stepPct: security.stepPct,
    qty: formatQty(security.sharesPerLevel),
  });
  return (
    <Screen>
      <TitleBar title={getSecurityTitle(security)} subtitle={subtitle} onExit={closeScreen}>
        <IconButton
          icon="create-outline"
          label={t('securityForm.editTitle')}
          onPress={() => openSecurityEditor(security.id)}
        />
      </TitleBar>
      {!security.archived && <SecuritySwitcher selectedSecurityId={security.id} onSelect={viewState.selectSecurity} />}
      <DetailList position={position} viewState={viewState} />
      <ActionBar>
        <DetailActions position={position} />
      </ActionBar>
    </Screen>
  );
}
