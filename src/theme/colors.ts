function parseChannels(hexColor: string): number[] {
  return [1, 3, 5].map((index) => parseInt(hexColor.slice(index, index + 2), 16));
}

/** `hexColor` is `#RRGGBB`; `alpha` is 0 to 1. */
export function withAlpha(hexColor: string, alpha: number): string {
  return `rgba(${parseChannels(hexColor).join(', ')}, ${alpha})`;
}

/** Returns the opaque `#RRGGBB` of `overlay` at `alpha` over `base`. */
export function mixColors(base: string, overlay: string, alpha: number): string {
  const overlayChannels = parseChannels(overlay);
  const channels = parseChannels(base).map((channel, index) =>
    Math.round(channel + ((overlayChannels[index] ?? channel) - channel) * alpha),
  );
  return `#${channels.map((channel) => channel.toString(16).padStart(2, '0')).join('')}`;
}
