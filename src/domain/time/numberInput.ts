const DECIMAL_PATTERN = /^(\d+([.,]\d{0,2})?|[.,]\d{1,2})$/;
const HOURS_AND_MINUTES_PATTERN = /^(\d+):([0-5]\d)$/;
const THOUSANDS_SEPARATOR_PATTERN = /^(\d)[.,'’\s](?=\d{3}(\D|$))/;

/**
 * Parses a number with a decimal point or comma. Returns `null` for anything else. Three decimals
 * are rejected, because `1.265` can also mean 1265.
 */
export function parseDecimal(text: string): number | null {
  const trimmedText = text.trim();
  return DECIMAL_PATTERN.test(trimmedText) ? Number(trimmedText.replace(',', '.')) : null;
}

/** Parses `38:30`, `38,5` or `38.5`, with an optional `h`, to whole minutes. */
export function parseHours(text: string): number | null {
  const numberText = text.trim().replace(/\s*h$/i, '');
  const match = HOURS_AND_MINUTES_PATTERN.exec(numberText);
  if (match) return Number(match[1]) * 60 + Number(match[2]);
  const hours = parseDecimal(numberText);
  return hours === null ? null : Math.round(hours * 60);
}

/** Like `parseHours`. No year has about one working hour, so `1,265` and `1.265` both mean 1265. */
export function parseAnnualHours(text: string): number | null {
  return parseHours(text.trim().replace(THOUSANDS_SEPARATOR_PATTERN, '$1'));
}

/** Returns `value` if it is above 0 (or 0, with `allowsZero`) and at most `maximum`, or else `null`. */
export function validateRange(
  value: number | null,
  maximum: number,
  allowsZero = false,
): number | null {
  return value !== null && (value > 0 || allowsZero) && value <= maximum ? value : null;
}
