import { StyleSheet, type TextStyle } from 'react-native';

/**
 * Returns one registered style for each token. A browser applies a registered style as a cached
 * class, and converts an inline one in each render.
 */
export function createStyles<Name extends string, Token>(
  tokens: Record<Name, Token>,
  toStyle: (token: Token) => TextStyle,
): Record<Name, TextStyle> {
  const entries = Object.entries<Token>(tokens).map(([name, token]) => [name, toStyle(token)]);
  return StyleSheet.create(Object.fromEntries(entries) as Record<Name, TextStyle>);
}
