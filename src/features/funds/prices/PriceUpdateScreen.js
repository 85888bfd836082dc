import { zodResolver } from '@hookform/resolvers/zod';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { useMemo, useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FlatList, Keyboard } from 'react-native';

import { useShowToast } from '@/components/ui';
import { createPriceUpdateSchema } from '@/domain/input/schemas';
import { useLedgerActions, usePositions } from '@/store/hooks';
import { selectActivePositions } from '@/store/selectors';

import { FormScreen, FormScrollView } from '../../common/FormScreen';
import { closeScreen } from '../../common/navigation';
import { useDecimalMark } from '../../common/useDecimalMark';
import { useFormSubmission } from '../../common/useFormSubmission';
import { buildEntryTexts, findEntryChanges } from './priceEntries';
import { PriceEntryCard } from './PriceEntryCard';
import { ProfitPreview } from './ProfitPreview';

function renderScrollView(scrollViewProps) {
  return <FormScrollView {...scrollViewProps} />;
}

/** Returns `positions` with that of `securityId`, if any, first, where the list is certain to render it. */
function moveToFront(positions, securityId) {
  const isTarget = (position) => position.security.id === securityId;
  return [...positions.filter(isTarget), ...positions.filter((position) => !isTarget(position))];
}

export function PriceUpdateScreen() {
  const { t } = useTranslation();
  const { updateSecurities } = useLedgerActions();
  const showToast = useShowToast();
  const decimalMark = useDecimalMark();
  const { capitalSecurityId } = useLocalSearchParams();
  const activePositions = selectActivePositions(usePositions());
  // Entries are matched to positions by index, so the list is fixed when the form opens.
  const [positions] = useState(() => moveToFront(activePositions, capitalSecurityId));
  const [defaultValues] = useState(() => ({ entries: positions.map(buildEntryTexts) }));
  const schema = useMemo(() => createPriceUpdateSchema(decimalMark), [decimalMark]);
  const form = useForm({ resolver: zodResolver(schema), defaultValues });
  const listRef = useRef(null);
  const focusedIndexRef = useRef(-1);
  const { submitForm, finishForm } = useFormSubmission(form, { onValid: saveEntries, onInvalid: scrollToFirstError });

  async function saveEntries({ entries }) {
    const changesBySecurityId = new Map(
      positions
        .map((position, index) => [position.security.id, findEntryChanges(position, entries[index])])
        .filter(([, changes]) => changes),
    );
    if (changesBySecurityId.size > 0) {
      await updateSecurities(changesBySecurityId);
      showToast({ message: t('common.saved') });
    }
    finishForm(closeScreen);
  }

  function scrollToFirstError(errors) {
    listRef.current.scrollToIndex({ index: errors.entries.findIndex(Boolean) });
  }

  function scrollToEstimatedOffset({ index, averageItemLength }) {
    listRef.current.scrollToOffset({ offset: index * averageItemLength });
  }

  function focusNextPrice() {
    const nextIndex = focusedIndexRef.current + 1;
    if (nextIndex < positions.length) form.setFocus(`entries.${nextIndex}.lastPrice`);
    else Keyboard.dismiss();
  }

  function renderEntry({ item: position, index }) {
    return (
      <PriceEntryCard
        control={form.control}
        position={position}
        index={index}
        isCapitalFocused={position.security.id === capitalSecurityId}
        onFocus={() => (focusedIndexRef.current = index)}
        onNext={focusNextPrice}
      />
    );
  }

  if (positions.length === 0) return <Redirect href="/funds" />;
  return (
    <FormScreen
      title={t('prices.title')}
      subtitle={t('prices.subtitle')}
      isSaving={form.formState.isSubmitting}
      onSave={submitForm}
      onNext={focusNextPrice}
    >
      <ProfitPreview control={form.control} positions={positions} />
      {/* FlatList, unlike FlashList, does not recycle a focused input for another security. */}
      <FlatList
        ref={listRef}
        data={positions}
        keyExtractor={(position) => position.security.id}
        renderItem={renderEntry}
        renderScrollComponent={renderScrollView}
        removeClippedSubviews={false}
        windowSize={5}
        onScrollToIndexFailed={scrollToEstimatedOffset}
      />
    </FormScreen>
  );
}
