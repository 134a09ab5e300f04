import type Ionicons from '@expo/vector-icons/Ionicons';
import type { SFSymbol } from 'expo-symbols';

export interface IconGlyphs {
  /** The SF Symbol for iOS. */
  symbol: SFSymbol;
  /** The Ionicons glyph for every other platform. */
  ionicon: keyof typeof Ionicons.glyphMap;
}

/** The icons that a category can have. A record stores the key. */
export const CATEGORY_ICONS = {
  school: { symbol: 'graduationcap.fill', ionicon: 'school' },
  book: { symbol: 'book.fill', ionicon: 'book' },
  edit: { symbol: 'square.and.pencil', ionicon: 'create' },
  clipboard: { symbol: 'list.clipboard.fill', ionicon: 'clipboard' },
  people: { symbol: 'person.2.fill', ionicon: 'people' },
  briefcase: { symbol: 'briefcase.fill', ionicon: 'briefcase' },
  chat: { symbol: 'bubble.left.and.bubble.right.fill', ionicon: 'chatbubbles' },
  mail: { symbol: 'envelope.fill', ionicon: 'mail' },
  phone: { symbol: 'phone.fill', ionicon: 'call' },
  laptop: { symbol: 'laptopcomputer', ionicon: 'laptop' },
  folder: { symbol: 'folder.fill', ionicon: 'folder' },
  eye: { symbol: 'eye.fill', ionicon: 'eye' },
  bus: { symbol: 'bus.fill', ionicon: 'bus' },
  car: { symbol: 'car.fill', ionicon: 'car' },
  flask: { symbol: 'testtube.2', ionicon: 'flask' },
  music: { symbol: 'music.note', ionicon: 'musical-notes' },
  palette: { symbol: 'paintpalette.fill', ionicon: 'color-palette' },
  sport: { symbol: 'basketball.fill', ionicon: 'basketball' },
  globe: { symbol: 'globe', ionicon: 'globe' },
  bulb: { symbol: 'lightbulb.fill', ionicon: 'bulb' },
  heart: { symbol: 'heart.fill', ionicon: 'heart' },
  star: { symbol: 'star.fill', ionicon: 'star' },
  home: { symbol: 'house.fill', ionicon: 'home' },
  tag: { symbol: 'tag.fill', ionicon: 'pricetag' },
} as const satisfies Record<string, IconGlyphs>;

export const ICONS = {
  ...CATEGORY_ICONS,
  add: { symbol: 'plus', ionicon: 'add' },
  airplane: { symbol: 'airplane', ionicon: 'airplane' },
  archive: { symbol: 'archivebox.fill', ionicon: 'archive' },
  back: { symbol: 'chevron.left', ionicon: 'chevron-back' },
  bell: { symbol: 'bell.fill', ionicon: 'notifications' },
  bolt: { symbol: 'bolt.fill', ionicon: 'flash' },
  calendar: { symbol: 'calendar', ionicon: 'calendar' },
  calendarOutline: { symbol: 'calendar', ionicon: 'calendar-outline' },
  card: { symbol: 'creditcard.fill', ionicon: 'card' },
  chart: { symbol: 'chart.bar.fill', ionicon: 'stats-chart' },
  chartOutline: { symbol: 'chart.bar', ionicon: 'stats-chart-outline' },
  check: { symbol: 'checkmark', ionicon: 'checkmark' },
  checkCircle: { symbol: 'checkmark.circle.fill', ionicon: 'checkmark-circle' },
  circle: { symbol: 'circle', ionicon: 'ellipse-outline' },
  clock: { symbol: 'clock.fill', ionicon: 'time' },
  close: { symbol: 'xmark', ionicon: 'close' },
  cloud: { symbol: 'cloud.fill', ionicon: 'cloud' },
  cloudDone: { symbol: 'checkmark.circle.fill', ionicon: 'cloud-done' },
  cloudDownload: { symbol: 'arrow.down.circle.fill', ionicon: 'cloud-download' },
  cloudOffline: { symbol: 'wifi.slash', ionicon: 'cloud-offline' },
  cloudUpload: { symbol: 'arrow.up.circle.fill', ionicon: 'cloud-upload' },
  document: { symbol: 'doc.text.fill', ionicon: 'document-text' },
  down: { symbol: 'chevron.down', ionicon: 'chevron-down' },
  download: { symbol: 'square.and.arrow.down.fill', ionicon: 'download' },
  error: { symbol: 'exclamationmark.circle.fill', ionicon: 'alert-circle' },
  external: { symbol: 'arrow.up.forward.square', ionicon: 'open-outline' },
  flag: { symbol: 'flag.fill', ionicon: 'flag' },
  floatingWindow: { symbol: 'pip', ionicon: 'albums-outline' },
  forward: { symbol: 'chevron.right', ionicon: 'chevron-forward' },
  grid: { symbol: 'square.grid.2x2.fill', ionicon: 'grid' },
  info: { symbol: 'info.circle.fill', ionicon: 'information-circle' },
  key: { symbol: 'key.fill', ionicon: 'key' },
  keyboard: { symbol: 'keyboard', ionicon: 'keypad' },
  link: { symbol: 'link', ionicon: 'link' },
  list: { symbol: 'list.bullet', ionicon: 'list' },
  lock: { symbol: 'lock.fill', ionicon: 'lock-closed' },
  medical: { symbol: 'cross.case.fill', ionicon: 'medkit' },
  microphone: { symbol: 'mic.fill', ionicon: 'mic' },
  moon: { symbol: 'moon.fill', ionicon: 'moon' },
  refresh: { symbol: 'arrow.clockwise', ionicon: 'refresh' },
  reorder: { symbol: 'line.3.horizontal', ionicon: 'reorder-three' },
  search: { symbol: 'magnifyingglass', ionicon: 'search' },
  settings: { symbol: 'gearshape.fill', ionicon: 'settings' },
  settingsOutline: { symbol: 'gearshape', ionicon: 'settings-outline' },
  share: { symbol: 'square.and.arrow.up', ionicon: 'share-outline' },
  shield: { symbol: 'checkmark.shield.fill', ionicon: 'shield-checkmark' },
  smartphone: { symbol: 'iphone', ionicon: 'phone-portrait' },
  sparkles: { symbol: 'sparkles', ionicon: 'sparkles' },
  stop: { symbol: 'stop.fill', ionicon: 'stop' },
  sun: { symbol: 'sun.max.fill', ionicon: 'sunny' },
  sync: { symbol: 'arrow.triangle.2.circlepath', ionicon: 'sync' },
  timer: { symbol: 'stopwatch.fill', ionicon: 'timer' },
  timerOutline: { symbol: 'stopwatch', ionicon: 'timer-outline' },
  today: { symbol: 'calendar.badge.clock', ionicon: 'today-outline' },
  trash: { symbol: 'trash.fill', ionicon: 'trash' },
  trend: { symbol: 'chart.line.uptrend.xyaxis', ionicon: 'trending-up' },
  up: { symbol: 'chevron.up', ionicon: 'chevron-up' },
  warning: { symbol: 'exclamationmark.triangle.fill', ionicon: 'warning' },
  watch: { symbol: 'applewatch', ionicon: 'watch' },
} as const satisfies Record<string, IconGlyphs>;

export type CategoryIconName = keyof typeof CATEGORY_ICONS;
export type IconName = keyof typeof ICONS;

function isCategoryIconName(icon: string): icon is CategoryIconName {
  return Object.hasOwn(CATEGORY_ICONS, icon);
}

/** A later version's backup can name an icon that this one lacks. */
export function getCategoryIconName(icon: string): CategoryIconName {
  return isCategoryIconName(icon) ? icon : 'tag';
}
