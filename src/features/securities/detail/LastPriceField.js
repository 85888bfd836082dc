import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Icon, Text, TextField, Touchable, useShowToast } from '@/components/ui';
import { parseNumber } from '@/domain/input/parseNumber';
import { FIELD_RULES } from '@/domain/limits';
import { formatPriceInput } from '@/lib/numberFormat';
import { useLedgerActions } from '@/store/hooks';

import { useFieldErrorFormatter } from '../../common/FormField';
import { PriceSourceCaption } from '../../common/PriceSourceCaption';
import { useAsyncAction } from '../../common/useAsyncAction';
import { useDecimalMark } from '../../common/useDecimalMark';

/** The valuation price. An edit is saved when the field loses focus or unmounts; an empty field unsets the price. */
export function LastPriceField({ summary }) {
  const { t } = useTranslation();
  const { updateSecurity } = useLedgerActions();
  const showToast = useShowToast();
  const formatFieldError = useFieldErrorFormatter();
  const decimalMark = useDecimalMark();
  const inputRef = useRef(null);
  // Null while there is no unsaved edit.
  const [draftText, setDraftText] = useState(null);
  const [errorCode, setErrorCode] = useState();

  const saveDraft = useAsyncAction(async () => {
    if (draftText === null) return;
    const result = parseNumber(draftText, FIELD_RULES.lastPrice, decimalMark);
    setErrorCode(result.errorCode);
    if (result.errorCode) return;
    await updateSecurity(summary.security.id, { lastPrice: result.value });
    setDraftText(null);
    showToast({ message: t(result.value === null ? 'detail.priceCleared' : 'detail.priceUpdated') });
  });

  const saveOnUnmount = useEffectEvent(saveDraft);
  useEffect(() => () => saveOnUnmount(), []);

  useEffect(() => {
    // Android Back hides the keyboard without removing focus.
    const subscription = Keyboard.addListener('keyboardDidHide', () => inputRef.current?.blur());
    return () => subscription.remove();
  }, []);

  function handleChangeText(text) {
    setDraftText(text);
    setErrorCode(undefined);
  }

  function finishEditing() {
    Keyboard.dismiss();
    saveDraft();
  }

  const hasDraft = draftText !== null;
  const toggleButton = (
    <Touchable
      aria-label={t(hasDraft ? 'detail.savePrice' : 'detail.editPrice')}
      hitSlop={{ right: 10 }}
      style={styles.button}
      onPress={hasDraft ? finishEditing : () => inputRef.current.focus()}
    >
      <Icon name={hasDraft ? 'checkmark-circle' : 'pencil'} size={hasDraft ? 22 : 15} tone="primary" />
    </Touchable>
  );

  return (
    <View style={styles.field}>
      <Text variant="caption" tone="secondary" aria-hidden>
        {t('fields.lastPrice')}
      </Text>
      <TextField
        ref={inputRef}
        label={t('fields.lastPrice')}
        isLabelHidden
        inputMode="decimal"
        // The iOS number pad has no Done key; this label makes React Native add a toolbar with one.
        inputAccessoryViewButtonLabel={t('common.done')}
        selectTextOnFocus
        value={draftText ?? formatPriceInput(summary.valuationPriceMilli)}
        errorMessage={formatFieldError('lastPrice', errorCode)}
        trailing={toggleButton}
        onChangeText={handleChangeText}
        onBlur={saveDraft}
      />
      {!errorCode && <PriceSourceCaption summary={summary} />}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 4 },
  button: { width: 34, alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center' },
});
