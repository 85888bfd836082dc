import { Children } from 'react';
import { StyleSheet, Text as NativeText } from 'react-native';

import { FONT_FAMILIES, TEXT_SCALE_LIMIT, TEXT_VARIANTS, useColors } from '@/theme';

const CJK_CHARACTER = /[\u2e80-\uffef]/;
const LATIN_RUN = /([^\u2e80-\uffef]+)/;

function hasCjkText(child) {
  return typeof child === 'string' && CJK_CHARACTER.test(child);
}

function applyLatinFont(child, latinFontStyle) {
  if (typeof child !== 'string') return child;
  // Splitting on a capture group puts the Latin runs at the odd indexes.
  return child.split(LATIN_RUN).map((run, index) =>
    index % 2 === 0 ? (
      run
    ) : (
      <NativeText key={index} style={latinFontStyle}>
        {run}
      </NativeText>
    ),
  );
}

/**
 * Text in a variant of TEXT_VARIANTS and a `tone` of the palette. Plus Jakarta Sans has no Chinese glyphs and the
 * platform's fallback can lose the weight, so Chinese text uses the system font and only its Latin runs use Jakarta.
 */
export function Text({ variant = 'body', tone = 'text', weight, align, style, children, ...textProps }) {
  const colors = useColors();
  const { weight: variantWeight, lineHeight, ...metrics } = TEXT_VARIANTS[variant];
  const fontWeight = weight ?? variantWeight;
  const latinFontStyle = { fontFamily: FONT_FAMILIES[fontWeight], fontWeight: 'normal' };
  const isCjk = Children.toArray(children).some(hasCjkText);

  return (
    <NativeText
      maxFontSizeMultiplier={TEXT_SCALE_LIMIT}
      style={[
        styles.text,
        metrics,
        // iOS does not scale a fixed line height when it fits text, and would shrink the text to its minimum.
        !textProps.adjustsFontSizeToFit && { lineHeight },
        isCjk ? { fontWeight: String(fontWeight) } : latinFontStyle,
        { color: colors[tone], textAlign: align },
        style,
      ]}
      {...textProps}
    >
      {isCjk ? Children.map(children, (child) => applyLatinFont(child, latinFontStyle)) : children}
    </NativeText>
  );
}

/** One line that shrinks to fit, so that a figure is never truncated. */
export function FittedText({ variant = 'figure', style, ...textProps }) {
  return (
    <Text
      testID="fitted-text"
      variant={variant}
      numberOfLines={1}
      adjustsFontSizeToFit
      style={[styles.fitted, style]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  text: { fontVariant: ['tabular-nums'], includeFontPadding: false },
  fitted: { flexShrink: 1, maxWidth: '100%' },
});
