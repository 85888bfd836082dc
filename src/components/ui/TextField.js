import { useState } from 'react';
import { Platform, TextInput, View } from 'react-native';

import { createThemedStyles, FONT_FAMILIES, TEXT_SCALE_LIMIT, TEXT_VARIANTS, useColors } from '@/theme';

import { FieldError, FieldLabel, useFieldStyles } from './Field';
import { Text } from './Text';

// Android selects the text again on the first layout after focus, so the second keystroke could replace the first.
const CAN_SELECT_ON_FOCUS = Platform.OS !== 'android';

/**
 * A labelled input. `suffix` is a unit, and `leading` and `trailing` are elements inside the box. `isInvalid` marks
 * the box when the caller shows the error elsewhere. `isFreeText` selects the system font, which has Chinese glyphs.
 */
export function TextField({
  label,
  isLabelHidden = false,
  suffix,
  leading,
  trailing,
  errorMessage,
  isInvalid = Boolean(errorMessage),
  isLarge = false,
  isFreeText = false,
  selectTextOnFocus = false,
  onFocus,
  onBlur,
  ...inputProps
}) {
  const styles = useStyles();
  const fieldStyles = useFieldStyles();
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);

  function handleFocus() {
    setIsFocused(true);
    onFocus?.();
  }

  function handleBlur() {
    setIsFocused(false);
    onBlur?.();
  }

  return (
    <View style={fieldStyles.field}>
      {!isLabelHidden && <FieldLabel>{label}</FieldLabel>}
      <View
        style={[
          fieldStyles.box,
          isLarge && styles.largeBox,
          isFocused && fieldStyles.focusedBox,
          isInvalid && fieldStyles.invalidBox,
        ]}
      >
        {leading}
        <TextInput
          aria-label={label}
          accessibilityHint={errorMessage}
          autoComplete="off"
          selectTextOnFocus={selectTextOnFocus && CAN_SELECT_ON_FOCUS}
          maxFontSizeMultiplier={TEXT_SCALE_LIMIT}
          placeholderTextColor={colors.placeholder}
          cursorColor={colors.primary}
          style={[fieldStyles.content, styles.input, !isFreeText && styles.figureInput, isLarge && styles.largeInput]}
          onFocus={handleFocus}
          onBlur={handleBlur}
          {...inputProps}
        />
        {Boolean(suffix) && (
          <Text variant="caption" weight={500} tone="secondary" style={fieldStyles.suffix}>
            {suffix}
          </Text>
        )}
        {trailing}
      </View>
      <FieldError message={errorMessage} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // The box's border indicates focus, so the input has no outline of its own.
  input: {
    alignSelf: 'stretch',
    color: colors.text,
    fontSize: TEXT_VARIANTS.figure.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  figureInput: { paddingRight: 2, fontFamily: FONT_FAMILIES[500], fontVariant: ['tabular-nums'] },
  largeBox: { minHeight: 52, paddingHorizontal: 8 },
  largeInput: {
    paddingLeft: 2,
    fontFamily: FONT_FAMILIES[600],
    fontSize: TEXT_VARIANTS.title.fontSize,
    textAlign: 'center',
  },
}));
