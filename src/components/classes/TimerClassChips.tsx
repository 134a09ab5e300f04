import { useFocusedStoreState } from '../../hooks/useFocusedState';
import { useAppStore, useStoreState } from '../../hooks/useStoreState';
import { useLocale } from '../../locales/LocaleProvider';
import { setTimerClass } from '../../store/actions/classActions';
import { Section } from '../ui/Section';
import { ClassChips } from './ClassChips';
import { useRecentClassNames } from './useRecentClassNames';

function RunningTimerChips() {
  const store = useAppStore();
  const selectedName = useStoreState((state) => state.entries.running?.className);
  const { t } = useLocale();
  const { chipNames } = useRecentClassNames();
  if (chipNames.length === 0) return null;
  return (
    <Section title={t('classes.forTimer')}>
      <ClassChips
        accessibilityLabel={t('classes.forTimer')}
        classNames={chipNames}
        selectedName={selectedName}
        onChange={(className) => void setTimerClass(store, className)}
      />
    </Section>
  );
}

/** Belongs under the quick-start grid, which must not move when a timer starts. */
export function TimerClassChips() {
  const isTimerRunning = useFocusedStoreState((state) => state.entries.running !== null);
  return isTimerRunning && <RunningTimerChips />;
}
