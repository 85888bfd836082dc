const FULL_WIDTH_OFFSET = 0xfee0;

/** Converts what a Chinese keyboard types to ASCII. NFKC normalization is unsuitable: it turns "10²" into "102". */
export function toHalfWidth(text) {
  return text.replace(/[！-～。]/g, (character) =>
    character === '。' ? '.' : String.fromCharCode(character.charCodeAt(0) - FULL_WIDTH_OFFSET),
  );
}
