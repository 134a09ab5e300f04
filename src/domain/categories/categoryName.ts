/** Code points without a glyph, such as the zero-width space, and the blank Braille pattern. */
const INVISIBLE_PATTERN = /[\p{Default_Ignorable_Code_Point}\p{Cc}\u2800]/gu;

/** These have no function inside a name, unlike the joiners of emoji and of Persian script. */
const ZERO_WIDTH_SPACE_PATTERN = /[\u200B\u2060\uFEFF]/g;

/**
 * One character as the user sees it: a flag, or a code point with its accents, skin tone, tags and
 * joined emoji. Hermes has no `Intl.Segmenter`.
 */
const CHARACTER_PATTERN =
  /\p{Regional_Indicator}{2}|.(?:[\p{M}\p{Emoji_Modifier}\u{E0020}-\u{E007F}]|\u200C|\u200D\p{Extended_Pictographic}?)*/gu;

export function normalizeCategoryName(name: string): string {
  return name.normalize().replace(ZERO_WIDTH_SPACE_PATTERN, '').trim().replace(/\s+/g, ' ');
}

/** Names with the same key are the same name. The key of an invisible name is empty. */
export function toCategoryNameKey(name: string): string {
  const visibleName = normalizeCategoryName(name).replace(INVISIBLE_PATTERN, '');
  return normalizeCategoryName(visibleName).toLowerCase();
}

export function countCharacters(text: string): number {
  return text.match(CHARACTER_PATTERN)?.length ?? 0;
}
