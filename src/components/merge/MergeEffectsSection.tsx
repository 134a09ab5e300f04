import type { MergeOutcome } from '../../domain/merging/mergePlan';
import { useLocale } from '../../locales/LocaleProvider';
import { useTheme } from '../../theme/ThemeProvider';
import { Row } from '../ui/Row';
import { RowGroup } from '../ui/RowGroup';
import { Section } from '../ui/Section';
import { describeEffects } from './describeEffects';
import { DISPLAYED_TYPES, RECORD_TYPE_STYLES } from './recordTypeStyles';

/** Lists the effects of `plan` by record type. It renders nothing if there are none. */
export function MergeEffectsSection({ title, plan }: { title: string; plan: MergeOutcome }) {
  const locale = useLocale();
  const { getHueColor } = useTheme();
  const types = DISPLAYED_TYPES.filter((type) => plan.effects.types.includes(type));
  if (types.length === 0) return null;
  return (
    <Section title={title}>
      <RowGroup>
        {types.map((type) => (
          <Row
            key={type}
            icon={RECORD_TYPE_STYLES[type].icon}
            iconColor={getHueColor(RECORD_TYPE_STYLES[type].hue)}
            title={locale.t(`backup.recordTypes.${type}`)}
            subtitle={describeEffects(type, plan, locale).join('\n')}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
