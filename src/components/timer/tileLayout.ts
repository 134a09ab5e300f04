import { spacing } from '../../theme/tokens';
import { estimateLongestWordWidth } from '../../theme/wordWidth';

export const TILE_GAP = spacing.sm;
export const TILE_PADDING = 10;

const MIN_TILE_WIDTH = 96;
const CHIP_WIDTH = 36;

/** In order of preference. */
const LAYOUTS = [
  { columnCount: 3, variant: 'calloutStrong' },
  { columnCount: 3, variant: 'footnoteStrong' },
  { columnCount: 2, variant: 'calloutStrong' },
  { columnCount: 2, variant: 'footnoteStrong' },
  { columnCount: 1, variant: 'calloutStrong' },
] as const;

export interface TileLayout {
  variant: (typeof LAYOUTS)[number]['variant'];
  tileWidth: number;
  /** A tile that fills the line has its chip beside the name. */
  isSingleColumn: boolean;
  /** The largest text scale at which the longest word fits on a line. */
  maxTextScale: number;
}

/** Picks the densest grid in which no word of any name has to break. */
export function getTileLayout(
  names: readonly string[],
  gridWidth: number,
  fontScale: number,
): TileLayout {
  function measureLayout({ columnCount, variant }: (typeof LAYOUTS)[number]): TileLayout {
    const tileWidth = Math.floor((gridWidth - TILE_GAP * (columnCount - 1)) / columnCount);
    const wordWidth = estimateLongestWordWidth(names.join(' '), variant);
    const isSingleColumn = columnCount === 1;
    const nameWidth =
      tileWidth - 2 * TILE_PADDING - (isSingleColumn ? CHIP_WIDTH + TILE_PADDING : 0);
    return { variant, tileWidth, isSingleColumn, maxTextScale: nameWidth / wordWidth };
  }
  // A user who has enlarged text never gets the smaller variant.
  const candidates = LAYOUTS.filter(({ variant }) => fontScale <= 1 || variant === 'calloutStrong');
  const layout =
    candidates
      .map(measureLayout)
      .find(
        ({ tileWidth, maxTextScale }) => tileWidth >= MIN_TILE_WIDTH && maxTextScale >= fontScale,
      ) ?? measureLayout(LAYOUTS[4]);
  return { ...layout, maxTextScale: Math.max(1, Math.min(layout.maxTextScale, 2)) };
}
