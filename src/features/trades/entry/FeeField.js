import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TextField } from '@/components/ui';
import { computeDefaultFeeCents, toMilli } from '@/domain/money';
import { formatScaled } from '@/lib/numberFormat';

import { useFieldErrorFormatter } from '../../common/FormField';
import { useNumberValue } from '../../common/useNumberValue';

/** Shows the default fee for as long as the form value is empty. Clearing the field returns to the default. */
export function FeeField({ control, security }) {
  const { t } = useTranslation();
  const formatFieldError = useFieldErrorFormatter();
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name: 'fee' });
  // While the user is typing, an emptied field stays empty.
  const [isTyping, setIsTyping] = useState(false);
  const price = useNumberValue(control, 'price');
  const qty = useNumberValue(control, 'qty');
  const defaultFeeText = price && qty ? formatScaled(computeDefaultFeeCents(security, toMilli(price), qty), 2) : '';

  function handleChangeText(text) {
    setIsTyping(true);
    onChange(text);
  }

  return (
    <TextField
      ref={ref}
      label={t('fields.fee')}
      inputMode="decimal"
      selectTextOnFocus
      value={value === '' && !isTyping ? defaultFeeText : value}
      placeholder={defaultFeeText}
      suffix={value === '' ? t('tradeEntry.autoFee') : '¥'}
      errorMessage={formatFieldError('fee', fieldState.error?.message)}
      onChangeText={handleChangeText}
      onBlur={() => setIsTyping(false)}
    />
  );
}
