import { parseTimerLink, type TimerLink } from '../domain/timer/timerLink';

// A link that launches the app arrives before the navigator is mounted, and is queued here.
const pendingLinks: TimerLink[] = [];
let activeListener: ((link: TimerLink) => void) | null = null;

export function enqueueLink(url: string): void {
  const link = parseTimerLink(url);
  if (!link) return;
  if (activeListener) activeListener(link);
  else pendingLinks.push(link);
}

/** Delivers each link once, the queued ones first. Returns the unsubscribe function. */
export function subscribeToLinks(listener: (link: TimerLink) => void): () => void {
  activeListener = listener;
  pendingLinks.splice(0).forEach(listener);
  return () => {
    activeListener = null;
  };
}
