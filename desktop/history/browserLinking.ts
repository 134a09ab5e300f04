import type { LinkingOptions } from '@react-navigation/native';
import { formatPageLink, parsePageLink } from './pageLinks';

const PAGE_PARAMETER = 'page';

/**
 * Connects the navigator to the browser's history. The page is a query parameter, not a path, so a
 * static host needs no rewrite rule.
 */
export const browserLinking: LinkingOptions<ReactNavigation.RootParamList> = {
  prefixes: [],

  getPathFromState(state) {
    const query = new URLSearchParams(location.search);
    const link = formatPageLink(state);
    if (link === 'Today') query.delete(PAGE_PARAMETER);
    else query.set(PAGE_PARAMETER, link);
    return query.size > 0 ? `/?${query}` : '/';
  },

  getStateFromPath: (path) =>
    parsePageLink(new URL(path, location.origin).searchParams.get(PAGE_PARAMETER) ?? ''),

  // Without an action, Forward after a reload resets the navigator to the link's whole stack.
  getActionFromState: () => undefined,
};
