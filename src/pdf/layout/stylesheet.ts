import { THEME_COLORS } from '../../theme/palette';
import type { Html } from './html';

const { text, secondaryText, accent, separator, muted, surface, background } = THEME_COLORS.light;
/** Light enough to differ from the accent in grayscale. */
const PLANNED_COLOR = '#D2D2DA';
const LEAD_COLOR = '#EFEEFD';
const FONT_FAMILY = '-apple-system, Roboto, "Segoe UI", Helvetica, Arial, sans-serif';
const FOOTER_STYLE = `font: 9px ${FONT_FAMILY}; color: ${secondaryText}`;

/**
 * The smallest page is Letter on iOS: 665 by 890 CSS pixels inside the margins, because WebKit
 * prints a pixel as 0.8 points where Chromium uses 0.75. Only Chromium prints the page footer.
 * It omits its own header and footer on an edge whose margin boxes have content, even empty.
 */
const RULES = `
@page {
  margin: 40pt;
  @top-center { content: "" }
  @bottom-right { content: counter(page) " / " counter(pages); ${FOOTER_STYLE} }
}
* { box-sizing: border-box; margin: 0; padding: 0 }
html { -webkit-print-color-adjust: exact; print-color-adjust: exact; -webkit-text-size-adjust: none }
body {
  font: 11px/15px ${FONT_FAMILY};
  font-variant-numeric: tabular-nums;
  color: ${text};
  overflow-wrap: anywhere;
}
.muted { color: ${secondaryText} }
.small { margin-top: 4px; color: ${secondaryText}; font-size: 9.5px; line-height: 13px }

header { display: flex; justify-content: space-between; align-items: flex-end; gap: 24px; margin-bottom: 14px; padding-bottom: 10px; border-bottom: 2px solid ${accent} }
header > :first-child { flex: none }
h1 { font-size: 26px; line-height: 32px; letter-spacing: -0.4px }
.period { font-size: 14px; line-height: 20px }
.author { text-align: right }
.name { font-size: 14px; line-height: 20px; font-weight: 700 }

section { break-inside: avoid; margin-bottom: 18px }
section.continued { margin-bottom: 6px }
body > :last-child { margin-bottom: 0 }
h2 { break-after: avoid; margin-bottom: 5px; font-size: 13px; line-height: 18px }
.subsections { margin-bottom: 18px }
.subsections section:not(.continued) { margin-bottom: 10px }
.subsections h2 { margin-bottom: 0; font-size: 11px }

dl { display: flex; margin-bottom: 6px }
dl > div { flex: 1; padding: 0 10px; border-left: 1px solid ${PLANNED_COLOR} }
dl > :first-child { padding-left: 0; border-left: 0 }
dt { color: ${secondaryText} }
.value { font-size: 15px; line-height: 21px; font-weight: 700 }
dd.muted { font-size: 9.5px }

.panels { display: flex; gap: 12px; margin-right: 1px }
.panel { flex: 1; padding: 12px 16px; border: 1px solid ${PLANNED_COLOR}; border-radius: 10px }
.panel.lead { flex: 1.25; border-color: transparent; background: ${LEAD_COLOR} }
.panel h2 { margin: 0; color: ${secondaryText}; font-size: 11px; line-height: 15px }
.panel dl { margin: 10px 0 0 }
.panels > :only-child { display: flex; align-items: flex-end; gap: 24px }
.panels > :only-child > * { flex: 1 }
.figure { color: ${accent}; font-size: 38px; line-height: 44px; font-weight: 700; letter-spacing: -0.8px }
.figure.minor { padding-top: 8px; color: ${text}; font-size: 26px; line-height: 36px; letter-spacing: -0.4px }
.comparison { margin: 8px 0 6px }
.bar { display: block; height: 7px; margin-top: 4px; border-radius: 2px }
.track { margin: 8px 0 4px; border-radius: 2px; background: ${PLANNED_COLOR} }
.finding { margin-top: 8px; font-weight: 700 }
.columns { display: flex; gap: 24px }
.columns > section { flex: 1 }
.columns table { line-height: 17px }

.personal-statement { break-inside: auto }
blockquote { padding-left: 12px; border-left: 3px solid ${accent} }
blockquote p + p { margin-top: 5px }

table { width: 100%; table-layout: fixed; border-spacing: 0; font-size: 10.5px; line-height: 15px }
tbody, tr { break-inside: avoid }
th { border-bottom: 1px solid ${text}; color: ${secondaryText}; font-size: 9.5px; line-height: 18px }
th, td { padding: 0 5px; text-align: left; vertical-align: top }
tbody:nth-of-type(even) { background: ${background} }
tbody.total { background: none; font-weight: 700; line-height: 20px }
.total td { border-top: 1px solid ${text} }
.total, .numeric { white-space: nowrap }
.numeric { text-align: right }
.numeric + .text { padding-left: 16px }
.note { color: ${secondaryText}; font-size: 9.5px; font-style: italic; white-space: pre-line }

svg { display: block; flex: none; text-anchor: middle }
text { fill: ${secondaryText} }
.bar-value { fill: ${text} }
.grid { stroke: ${separator}; stroke-width: 0.5 }
.axis { stroke: ${muted} }
.actual { fill: ${accent}; background: ${accent} }
.planned { fill: ${PLANNED_COLOR}; background: ${PLANNED_COLOR} }
.legend { float: right; color: ${secondaryText}; font-size: 10px; font-weight: 400 }
.swatch { display: inline-block; width: 8px; height: 8px; margin: 0 4px 0 10px }

.categories { display: flex; align-items: center; gap: 28px; padding-top: 2px }
.categories > div { flex: 1 }
.categories table { line-height: 17px }
.slice { stroke: ${surface}; stroke-width: 1.5 }
.slice-number { fill: ${surface}; font-size: 9px; font-weight: 700 }
.pie-total { fill: ${text}; font-size: 14px; font-weight: 700 }
.category-number { display: inline-block; width: 15px; margin-right: 7px; border-radius: 3px; color: ${surface}; font-size: 8.5px; line-height: 12px; text-align: center }
.category-icon { display: inline-block; width: 12px; height: 12px; margin-right: 6px; vertical-align: -2px; fill: none; stroke-width: 2.2; stroke-linecap: round; stroke-linejoin: round }

.signed-subject { margin-top: 18px; font-weight: 700 }
.signatures { display: flex; gap: 40px; margin-top: 48px }
.signatures p { flex: 1; padding-top: 4px; border-top: 1px solid ${text}; color: ${secondaryText}; font-size: 9.5px }
`;

/** `footerText` is not escaped for HTML, so it must not contain user input. */
export function renderStylesheet(footerText: string): Html {
  const footerRule = `@bottom-left { content: ${JSON.stringify(footerText)}; ${FOOTER_STYLE} }`;
  return { markup: `<style>${RULES}@page { ${footerRule} }</style>` };
}
