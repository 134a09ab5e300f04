const SELECTABLE = 'div:is([role=radio], [role=checkbox], [role=switch], [role=tab])';
const GROUP = '[role=radiogroup], [role=tablist]';
const GROUP_ITEM = ':is([role=radio], [role=tab]):not([aria-disabled=true])';

const ARROW_STEPS: Record<string, number> = {
  ArrowLeft: -1,
  ArrowUp: -1,
  ArrowRight: 1,
  ArrowDown: 1,
};

function findAdjacentItem(item: HTMLElement, step: number): HTMLElement | undefined {
  const items = [...(item.closest(GROUP)?.querySelectorAll<HTMLElement>(GROUP_ITEM) ?? [])];
  return items.at((items.indexOf(item) + step) % items.length);
}

/** Adds the keys that react-native-web's controls lack: Space selects, arrows move within a group. */
export function handleControlKey(event: KeyboardEvent): void {
  const { target, key } = event;
  if (!(target instanceof HTMLElement) || !target.matches(SELECTABLE)) return;
  if (event.altKey || event.ctrlKey || event.metaKey) return;
  const step = ARROW_STEPS[key];
  if (key === ' ') {
    event.preventDefault();
    if (!event.repeat) target.click();
  } else if (step && target.matches(GROUP_ITEM)) {
    event.preventDefault();
    const item = findAdjacentItem(target, step);
    item?.focus();
    item?.click();
  }
}
