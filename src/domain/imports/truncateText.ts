const TRAILING_HIGH_SURROGATE = /[\uD800-\uDBFF]$/;
const LEADING_LOW_SURROGATE = /^[\uDC00-\uDFFF]/;
const NAME_SUFFIX_LENGTH = 14;

/** Ends a text over `maxLength` in an ellipsis, without splitting a surrogate pair. */
export function truncateText(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  return `${text.slice(0, maxLength - 1).replace(TRAILING_HIGH_SURROGATE, '')}…`;
}

/** Puts the ellipsis in the middle, because long names often differ only at their end. */
export function truncateName(name: string, maxLength: number): string {
  if (name.length <= maxLength) return name;
  const suffix = name.slice(-NAME_SUFFIX_LENGTH).replace(LEADING_LOW_SURROGATE, '');
  return truncateText(name, maxLength - NAME_SUFFIX_LENGTH) + suffix;
}
