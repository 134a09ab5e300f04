import { type TextVariant, textVariants } from './tokens';

/** The mean width of a letter of Inter SemiBold, as a fraction of the font size. */
const LETTER_WIDTH_EM = 0.52;

/** Estimates the width of `text` on one line, at the default text size. */
export function estimateTextWidth(text: string, variant: TextVariant): number {
  return text.length * LETTER_WIDTH_EM * textVariants[variant].fontSize;
}

/** Estimates the width, at the default text size, that keeps every word of `text` unbroken. */
export function estimateLongestWordWidth(text: string, variant: TextVariant): number {
  return Math.max(...text.split(/[\s-]+/).map((word) => estimateTextWidth(word, variant)));
}
