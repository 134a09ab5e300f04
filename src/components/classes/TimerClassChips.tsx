import { useAppStore, useStoreState } from '../../hooks/useStoreState';
import { useLocale } from '../../locales/LocaleProvider';
import { setTimerClass } from '../../store/actions/classActions';
import { Section } from '../ui/Section';
import { ClassChips } from './ClassChips';
import { useRecentClassNames } from './useRecentClassNames';

function RunningTimerChips({ selectedName }: { selectedName: string | undefined }) {
  const store = useAppStore();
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
  const timer = useStoreState((state) => state.entries.running);
  return timer && <RunningTimerChips selectedName={timer.className} />;
}
