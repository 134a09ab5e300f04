import type { CategoryAppearance } from '../../theme/categoryAppearance';
import type { CategoryIconName } from '../../theme/icons';
import { html, type Html } from './html';

function getCirclePath(x: number, y: number, radius: number): string {
  const arc = `A${radius} ${radius} 0 0 0 ${x}`;
  return `M${x} ${y - radius}${arc} ${y + radius}${arc} ${y - radius}`;
}

/**
 * Outlines on a grid of 24 by 24. The document loads no font, and so cannot use the SF Symbols or
 * the Ionicons of the screens.
 */
const ICON_PATHS: Record<CategoryIconName, string> = {
  school: 'M2 9l10-5 10 5-10 5zM6 11.5V17q6 4 12 0v-5.5M22 9v7',
  book: 'M12 6Q8 3 2 5v14q6-2 10 1 4-3 10-1V5q-6-2-10 1v14',
  edit: 'M10 5H3v16h16v-7M9 15l1-4 9-9 3 3-9 9z',
  clipboard: 'M8 4H4v18h16V4h-4M8 2h8v4H8zM8 12h8M8 17h8',
  people: `${getCirclePath(8, 8, 3.5)}${getCirclePath(18, 9, 2.5)}M2 20a6 5 0 0 1 12 0zM17 15.5q5 0 5 4.5h-4`,
  briefcase: 'M2 7h20v13H2zM8 7V3h8v4M2 13h20M12 12v3',
  chat: 'M2 3h14v10H8l-4 3v-3H2zM19 8h3v10h-2v3l-4-3h-6v-2',
  mail: 'M2 5h20v14H2zM2 6l10 8 10-8',
  phone: 'M3 5l4-2 3 5-2 2q2 4 6 6l2-2 5 3-2 4Q5 19 3 5z',
  laptop: 'M4 5h16v11H4zM1 20h22',
  folder: 'M2 4h7l2 3h11v13H2zM2 11h20',
  eye: `M2 12q10-14 20 0-10 14-20 0z${getCirclePath(12, 12, 2.5)}`,
  bus: 'M4 3h16v16H4zM4 11h16M7 19v3M17 19v3M8 15h1M15 15h1',
  car: 'M2 11l3-7h14l3 7v7H2zM2 11h20M5 18v3M19 18v3M6 14.5h1M17 14.5h1',
  flask: 'M8 2h8M10 2v7L3 21h18L14 9V2M7 15h10',
  music: `M9 18V5l11-2v13${getCirclePath(6, 18, 3)}${getCirclePath(17, 16, 3)}`,
  palette: 'M12 22A10 10 0 1 1 22 12q0 4-7 4-3 0-1 3 1 3-2 3zM7 13v.1M9 8v.1M15 7v.1M18 11v.1',
  sport: `${getCirclePath(12, 12, 10)}M2 12h20M12 2v20M5 5q6 7 0 14M19 5q-6 7 0 14`,
  globe: `${getCirclePath(12, 12, 10)}M2 12h20M12 2q-9 10 0 20 9-10 0-20`,
  bulb: 'M9 18v-3a7 7 0 1 1 6 0v3zM10 22h4',
  heart: 'M12 21C-4 11 5-2 12 7c7-9 16 4 0 14z',
  star: 'M12 2l3 7 7 .5-5.5 5 2 7.5-6.5-4-6.5 4 2-7.5L2 9.5 9 9z',
  home: 'M2 12L12 3l10 9M5 10v11h5v-6h4v6h5V10',
  tag: 'M22 2v9L11 22l-9-9L13 2zM17 7v.1',
};

export function renderCategoryIcon({ icon, color }: CategoryAppearance): Html {
  return html`<svg class="category-icon" viewBox="0 0 24 24" stroke="${color}">
    <path d="${ICON_PATHS[icon]}" />
  </svg>`;
}
