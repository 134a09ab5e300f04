import type { Category } from '../records/records';

const LINK_PATTERN = /^afterbell:\/*([^/?#]+)\/?([^?#]*?)\/?(?:[?#].*)?$/i;

export type TimerLink =
  /** `category` is an id or a name. */
  | { action: 'start'; category: string }
  /** With `entryId`, it stops only that timer. */
  | { action: 'stop'; entryId?: string }
  | { action: 'today' }
  | { action: 'quickAccess' }
  | { action: 'unknown' };

export const TODAY_LINK = 'afterbell://today';
export const STOP_LINK = 'afterbell://stop';
export const QUICK_ACCESS_LINK = 'afterbell://quick-access';

export function buildStartLink(categoryId: string): string {
  return `afterbell://start/${encodeURIComponent(categoryId)}`;
}

export function buildStopLink(entryId: string): string {
  return `${STOP_LINK}/${encodeURIComponent(entryId)}`;
}

function decodeArgument(text: string): string {
  try {
    return decodeURIComponent(text);
  } catch {
    // A typed name can contain a percent sign that is not an escape sequence.
    return text;
  }
}

/** Returns `null` for a URL of another scheme, and for one that only opens the app. */
export function parseTimerLink(url: string): TimerLink | null {
  const [, action, encodedArgument = ''] = LINK_PATTERN.exec(url.trim()) ?? [];
  const argument = decodeArgument(encodedArgument).trim();
  switch (action?.toLowerCase()) {
    case undefined:
      return null;
    case 'start':
      return { action: 'start', category: argument };
    case 'stop':
      return argument ? { action: 'stop', entryId: argument } : { action: 'stop' };
    case 'today':
      return { action: 'today' };
    case 'quick-access':
      return { action: 'quickAccess' };
    default:
      return { action: 'unknown' };
  }
}

/** Matches an id first, then a name, ignoring case. An active category wins a name collision. */
export function findLinkedCategory(
  categories: readonly Category[],
  idOrName: string,
): Category | undefined {
  const isMatch = (text: string) =>
    text.normalize().toLowerCase() === idOrName.normalize().toLowerCase();
  const namedCategories = categories.filter(({ name }) => isMatch(name));
  return (
    categories.find(({ id }) => isMatch(id)) ??
    namedCategories.find(({ archived }) => !archived) ??
    namedCategories[0]
  );
}
