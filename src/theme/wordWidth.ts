import { type TextVariant, textVariants } from './tokens';

/** The mean width of a letter of Inter SemiBold, as a fraction of the font size. */
const LETTER_WIDTH_EM = 0.52;

/** Estimates the width, at the default text size, that keeps every word of `text` unbroken. */
export function estimateLongestWordWidth(text: string, variant: TextVariant): number {
  const letterCount = Math.max(...text.split(/[\s-]+/).map((word) => word.length));
  return letterCount * LETTER_WIDTH_EM * textVariants[variant].fontSize;
}
