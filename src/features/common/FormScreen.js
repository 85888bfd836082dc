import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardController,
  KeyboardStickyView,
  useKeyboardState,
} from 'react-native-keyboard-controller';

import { ACTION_BAR_HEIGHT, ActionBar, Button, IconButton, Screen, TitleBar, useActionBarInset } from '@/components/ui';
import { FormattersProvider } from '@/i18n/FormattersProvider';
import { SIZES, SPACING } from '@/theme';

import { closeScreen } from './navigation';

/** Room below the caret for the rest of the field and a two-line error. */
const FIELD_CLEARANCE = 64;

function focusNextField() {
  KeyboardController.setFocusTo('next');
}

/** Keeps the focused field and its error above the action bar and the keyboard. */
export function FormScrollView(scrollViewProps) {
  return (
    <KeyboardAwareScrollView
      {...scrollViewProps}
      bottomOffset={ACTION_BAR_HEIGHT + FIELD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

/**
 * The frame of a form. Save stays above the keyboard, beside Hide and Next, which iOS number pads lack.
 * Amounts are never masked inside it.
 */
export function FormScreen({ title, subtitle, saveTone, isSaving, onSave, onNext = focusNextField, children }) {
  const { t } = useTranslation();
  const bottomInset = useActionBarInset();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  return (
    <Screen>
      <TitleBar title={title} subtitle={subtitle} exitKind="close" onExit={closeScreen} />
      <FormattersProvider isAmountMasked={false}>{children}</FormattersProvider>
      <KeyboardStickyView offset={{ opened: bottomInset }}>
        <ActionBar>
          {isKeyboardVisible && (
            <>
              <IconButton
                icon="chevron-down"
                label={t('form.hideKeyboard')}
                variant="square"
                size={SIZES.button}
                onPress={Keyboard.dismiss}
              />
              <Button label={t('form.next')} variant="outlined" tone="text" onPress={onNext} />
            </>
          )}
          <Button label={t('common.save')} tone={saveTone} isStretched isBusy={isSaving} onPress={onSave} />
        </ActionBar>
      </KeyboardStickyView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.gutter, gap: SPACING.cardGap },
});
