const TRAILING_HIGH_SURROGATE = /[\uD800-\uDBFF]$/;

/** Ends a text over `maxLength` in an ellipsis, without splitting a surrogate pair. */
export function truncateText(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  return `${text.slice(0, maxLength - 1).replace(TRAILING_HIGH_SURROGATE, '')}…`;
}
