/** Short words have a capital and few narrow letters, so this exceeds the font's mean. */
const LETTER_WIDTH = 7;
const ABBREVIATION_LENGTH = 3;

/**
 * Returns a line for each word of `className`. A word wider than `blockWidth` is abbreviated, as in
 * a printed timetable, unless it has a digit, which may be all that distinguishes two classes.
 */
export function listClassLines(className: string | undefined, blockWidth: number): string[] {
  return (className?.split(' ') ?? []).map((word) => {
    const letters = [...word];
    const isUnchanged = letters.length * LETTER_WIDTH <= blockWidth || /\d/.test(word);
    return isUnchanged ? word : letters.slice(0, ABBREVIATION_LENGTH).join('');
  });
}
