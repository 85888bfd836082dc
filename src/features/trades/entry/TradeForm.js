import { isSameMinute } from 'date-fns/isSameMinute';
import { startOfMinute } from 'date-fns/startOfMinute';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card, DateTimeInput, SegmentedControl, useShowToast } from '@/components/ui';
import { isLastPriceStale } from '@/domain/summary';
import { useServices } from '@/services/ServicesContext';
import { useLedgerActions } from '@/store/hooks';
import { selectSummary } from '@/store/selectors';

import { FieldColumns, FormField, useFieldErrorFormatter } from '../../common/FormField';
import { FormScreen, FormScrollView } from '../../common/FormScreen';
import { closeScreen } from '../../common/navigation';
import { useAsyncAction } from '../../common/useAsyncAction';
import { useFormSubmission } from '../../common/useFormSubmission';
import { formatSecurityIdentity } from '../formatSecurityIdentity';
import { FeeField } from './FeeField';
import { PriceField } from './PriceField';
import { QuantityField, REVALIDATE_QUANTITY } from './QuantityField';
import { StalePriceSwitch } from './StalePriceSwitch';
import { TradePreview } from './TradePreview';
import { useTradeForm } from './useTradeForm';

/** Edits `editedTrade`, or records a new trade of `position` if it is omitted. */
export function TradeForm({ position, editedTrade, initialValues }) {
  const { t } = useTranslation();
  const { triggerHaptic } = useServices();
  const actions = useLedgerActions();
  const showToast = useShowToast();
  const formatFieldError = useFieldErrorFormatter();
  const { form, getSellableQty } = useTradeForm(position, editedTrade, initialValues);
  const { control } = form;
  const { field: sideField } = useController({ control, name: 'side', rules: REVALIDATE_QUANTITY });
  const { field: timeField, fieldState: timeState } = useController({
    control,
    name: 'tradedAt',
    rules: REVALIDATE_QUANTITY,
  });
  const [shouldReplacePrice, setShouldReplacePrice] = useState(true);

  const { security } = position;
  const summary = selectSummary(position);
  const side = sideField.value;
  const tradedAt = timeField.value;
  const hasStalePrice = !editedTrade && isLastPriceStale(security, tradedAt);

  // This is a second write. If it fails the form still closes, because saving again would record the trade twice.
  const unsetLastPrice = useAsyncAction(
    () => actions.updateSecurity(security.id, { lastPrice: null }),
    'lastPriceNotReplaced',
  );
  const { submitForm, finishForm } = useFormSubmission(form, { onValid: saveTrade });

  async function saveTrade(values) {
    if (editedTrade) await actions.updateTrade(security.id, editedTrade.id, values);
    else await actions.addTrade(security.id, values);
    triggerHaptic();
    showToast({ message: t('tradeEntry.recorded') });
    if (hasStalePrice && shouldReplacePrice) await unsetLastPrice();
    finishForm(closeScreen);
  }

  function changeTime(date) {
    // Confirming the picker unchanged keeps the seconds of an imported time.
    if (!isSameMinute(date, new Date(tradedAt))) timeField.onChange(startOfMinute(date).toISOString());
  }

  return (
    <FormScreen
      title={t(editedTrade ? 'tradeEntry.editTitle' : 'tradeEntry.newTitle')}
      subtitle={formatSecurityIdentity(security)}
      saveTone={side}
      isSaving={form.formState.isSubmitting}
      onSave={submitForm}
    >
      <FormScrollView>
        <SegmentedControl
          size="large"
          fillTone={side}
          options={['buy', 'sell'].map((value) => ({ value, label: t(`side.${value}`) }))}
          value={side}
          onChange={sideField.onChange}
        />
        <Card>
          <PriceField control={control} summary={summary} autoFocus={initialValues.price === ''} />
          <QuantityField control={control} sellableQty={side === 'sell' ? getSellableQty(tradedAt) : null} />
        </Card>
        <TradePreview control={control} side={side} summary={summary} editedTrade={editedTrade} />
        {hasStalePrice && (
          <StalePriceSwitch
            summary={summary}
            tradedAt={tradedAt}
            isOn={shouldReplacePrice}
            onChange={setShouldReplacePrice}
          />
        )}
        <Card>
          <FieldColumns isStackedWhenCompact>
            <DateTimeInput
              label={t('fields.tradedAt')}
              mode="datetime"
              value={new Date(tradedAt)}
              errorMessage={formatFieldError('tradedAt', timeState.error?.message)}
              onChange={changeTime}
            />
            <FeeField control={control} security={security} />
          </FieldColumns>
          <FormField
            control={control}
            name="note"
            isFreeText
            textAlignVertical="top"
            placeholder={t('form.optional')}
            multiline
          />
        </Card>
      </FormScrollView>
    </FormScreen>
  );
}
