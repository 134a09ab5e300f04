import { useState } from 'react';
import { Row } from '../../components/ui/Row';
import { RowGroup } from '../../components/ui/RowGroup';
import type { SkippedEvent } from '../../domain/absences/calendars/CalendarError';
import { useLocale } from '../../locales/LocaleProvider';
import { useTheme } from '../../theme/ThemeProvider';

const PAGE_SIZE = 3;
const MAX_NAME_LENGTH = 80;

/** Names the first events. Each press on the last row shows four times as many. */
export function SkippedEvents({ events }: { events: readonly SkippedEvent[] }) {
  const { t } = useLocale();
  const { colors } = useTheme();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  if (events.length === 0) return null;
  return (
    <RowGroup>
      {events.slice(0, visibleCount).map(({ name, reason }, index) => (
        <Row
          key={index}
          isEmphasized
          icon="warning"
          iconColor={colors.warning}
          title={t('holidays.import.skipped.title', {
            name: name.slice(0, MAX_NAME_LENGTH) || t('holidays.import.skipped.unnamed'),
          })}
          subtitle={t(`holidays.import.skipped.reasons.${reason}`)}
        />
      ))}
      {events.length > visibleCount && (
        <Row
          title={t('holidays.import.skipped.more', { count: events.length - visibleCount })}
          trailingIcon="down"
          onPress={() => setVisibleCount(visibleCount * 4)}
        />
      )}
    </RowGroup>
  );
}
