import { useLocale } from '../../locales/LocaleProvider';
import { MergeEffectsSection } from './MergeEffectsSection';
import { type MergeSource, SchedulePrompt } from './SchedulePrompt';
import type { MergeState } from './useMergePlan';

/** Asks which working time applies, if the sides differ, and lists what the merge will change. */
export function MergePreview({ merge, source }: { merge: MergeState; source: MergeSource }) {
  const { t } = useLocale();
  const { comparison, options, setOptions, plan } = merge;
  const join = comparison.scheduleJoin;
  const title = t(source === 'account' ? 'sync.join.incoming' : 'merge.title');
  return (
    <>
      {join && (
        <SchedulePrompt
          join={join}
          source={source}
          chosenSide={options.scheduleSide ?? join.suggestedSide}
          onChange={(scheduleSide) => setOptions({ ...options, scheduleSide })}
        />
      )}
      <MergeEffectsSection title={title} plan={plan} />
    </>
  );
}
