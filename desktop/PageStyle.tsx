import { withAlpha } from '../src/theme/colors';
import { SCRIM_COLOR } from '../src/theme/palette';
import { useTheme } from '../src/theme/ThemeProvider';
import { radius } from '../src/theme/tokens';

const CONTROL = `:where(button, [role=tab], [role=radio], [role=checkbox], [role=link]):where(:not([aria-disabled=true]))`;
/** The most that the calendar's day headings cover of a control that takes the focus. */
const STICKY_HEIGHT = 96;

/**
 * What only CSS can express: `:focus-visible`, sticky headings, and the scheme of scrollbars and pickers. Hover is an
 * overlay, because a lower opacity would reduce the contrast of the text. `:where` has no
 * specificity, so a control's own radius wins.
 */
export function PageStyle() {
  const { colors, scheme } = useTheme();
  return (
    <style>{`
      :root {
        color-scheme: ${scheme};
        background: ${colors.background};
        scrollbar-color: ${colors.muted} transparent;
      }
      * { scrollbar-width: thin; }
      ${CONTROL}:where(:hover, :focus-visible) { border-radius: ${radius.card}px; }
      @media (hover: hover) {
        ${CONTROL}:hover::after {
          content: '';
          position: absolute;
          inset: 0;
          border-radius: inherit;
          background: ${withAlpha(colors.text, 0.05)};
          box-shadow: inset 0 0 0 1px ${withAlpha(colors.text, 0.1)};
          pointer-events: none;
        }
      }
      :focus-visible { outline: 2px solid ${colors.accent}; outline-offset: -2px; }
      ${CONTROL}:focus-visible { outline-offset: 1px; z-index: 1; }
      [data-sticky] { position: sticky !important; top: 0; z-index: 1 !important; }
      [data-sticky] ~ * button { scroll-margin-top: ${STICKY_HEIGHT}px; }
      [role=dialog] { outline: none; }
      ::backdrop { background: ${SCRIM_COLOR}; }
    `}</style>
  );
}
