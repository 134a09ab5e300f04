/** Markup that is safe to insert as it is. */
export interface Html {
  readonly markup: string;
}

/** `false` and `undefined` render nothing, for conditional parts. */
export type HtmlValue = Html | string | number | false | undefined | readonly HtmlValue[];

const SPECIAL_CHARACTERS = /[&<>"']/g;

function renderValue(value: HtmlValue): string {
  if (value === false || value === undefined) return '';
  if (typeof value === 'object') {
    return 'markup' in value ? value.markup : value.map(renderValue).join('');
  }
  return String(value).replace(SPECIAL_CHARACTERS, (character) => `&#${character.charCodeAt(0)};`);
}

/** A template tag that escapes every interpolated string, so a user's text cannot become markup. */
export function html(literals: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return {
    markup: literals.reduce(
      (markup, literal, index) => markup + renderValue(values[index - 1]) + literal,
    ),
  };
}

/** Embeddings, overrides and isolates. An unmatched one would end the isolation of `<bdi>`. */
const BIDI_CONTROLS = /[\u202A-\u202E\u2066-\u2069]/g;

/** Isolates a user's text, so that a right-to-left script does not reorder the text beside it. */
export function renderUserText(text: string): Html {
  return html`<bdi>${text.replace(BIDI_CONTROLS, '')}</bdi>`;
}

/** Joins the parts that are present with a middle dot. */
export function joinParts(parts: readonly HtmlValue[]): HtmlValue {
  return parts.filter(Boolean).map((part, index) => [index > 0 && ' · ', part]);
}
