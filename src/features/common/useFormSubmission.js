import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/services/ServicesContext';

import { useAsyncAction } from './useAsyncAction';

/**
 * Manages the exits of a react-hook-form `form`. `submitForm` validates and calls `onValid(values)` or `onInvalid`.
 * Leaving a changed form asks first, by any route, unless it goes through `finishForm(navigate)`.
 */
export function useFormSubmission(form, { onValid, onInvalid }) {
  const { t } = useTranslation();
  const { confirmAction } = useServices();
  const navigation = useNavigation();
  const isFinishedRef = useRef(false);

  function confirmDiscard() {
    return confirmAction({
      title: t('form.discardTitle'),
      message: t('form.discardMessage'),
      confirmLabel: t('form.discard'),
      cancelLabel: t('form.keepEditing'),
      isDestructive: true,
    });
  }

  usePreventRemove(form.formState.isDirty, async ({ data }) => {
    if (isFinishedRef.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  const submitForm = useAsyncAction(async () => {
    // A finished form can still be tapped during its exit animation.
    if (!isFinishedRef.current) await form.handleSubmit(onValid, onInvalid)();
  });

  function finishForm(navigate) {
    isFinishedRef.current = true;
    navigate();
  }

  return { submitForm, finishForm };
}
