import { useEffect } from 'react';
import { useCategoryLookup } from '../src/components/categories/useCategoryLookup';
import type { TimeEntry } from '../src/domain/records/records';
import { MS_PER_MINUTE } from '../src/domain/time/calendarDate';
import { formatDuration } from '../src/domain/time/duration';
import { useClock } from '../src/hooks/useClock';
import { useDeferredStoreState } from '../src/hooks/useStoreState';

const APP_TITLE = 'Afterbell';

/** Shows no seconds, because a browser runs the timeouts of a background tab only once a minute. */
function RunningTitle({ entry }: { entry: TimeEntry }) {
  const { name } = useCategoryLookup()(entry.categoryId);
  const elapsedMs = Math.max(0, useClock(MS_PER_MINUTE, entry.start) - entry.start);
  const timerText = `${formatDuration(elapsedMs / MS_PER_MINUTE)} ${name}`;
  useEffect(() => {
    // The browser adds the app's name to the title of an installed window.
    const isInstalled = matchMedia('(display-mode: standalone)').matches;
    document.title = isInstalled ? timerText : `${timerText} – ${APP_TITLE}`;
    return () => void (document.title = APP_TITLE);
  }, [timerText]);
  return null;
}

export function WindowTitle() {
  const entry = useDeferredStoreState((state) => state.entries.running);
  return entry && <RunningTitle entry={entry} />;
}
