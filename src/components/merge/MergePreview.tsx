import { useLocale } from '../../locales/LocaleProvider';
import { useTheme } from '../../theme/ThemeProvider';
import { Row } from '../ui/Row';
import { RowGroup } from '../ui/RowGroup';
import { Section } from '../ui/Section';
import { describeEffects } from './describeEffects';
import { DISPLAYED_TYPES, RECORD_TYPE_STYLES } from './recordTypeStyles';
import { type MergeSource, ScheduleQuestion } from './ScheduleQuestion';
import type { MergeState } from './useMergePlan';

/** Asks which working time applies, if the sides differ, and lists what the merge will change. */
export function MergePreview({ merge, source }: { merge: MergeState; source: MergeSource }) {
  const locale = useLocale();
  const { t } = locale;
  const { getHueColor } = useTheme();
  const { comparison, options, setOptions, plan } = merge;
  const join = comparison.scheduleJoin;
  const types = DISPLAYED_TYPES.filter((type) => plan.effects.types.includes(type));
  return (
    <>
      {join && (
        <ScheduleQuestion
          join={join}
          source={source}
          chosenSide={options.scheduleSide ?? join.suggestedSide}
          onChange={(scheduleSide) => setOptions({ ...options, scheduleSide })}
        />
      )}
      {types.length > 0 && (
        <Section title={t('merge.title')}>
          <RowGroup>
            {types.map((type) => (
              <Row
                key={type}
                icon={RECORD_TYPE_STYLES[type].icon}
                iconColor={getHueColor(RECORD_TYPE_STYLES[type].hue)}
                title={t(`backup.recordTypes.${type}`)}
                subtitle={describeEffects(type, plan, locale).join('\n')}
              />
            ))}
          </RowGroup>
        </Section>
      )}
    </>
  );
}
