import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { useAppState, useAppStore } from '../../hooks/useAppState';
import type { Locale } from '../../locales/locale';
import { useLocale } from '../../locales/LocaleProvider';
import { parseMonthName } from '../../store/storageFormat';
import { FailureScreen } from './FailureScreen';

const NAMED_SUBJECTS = ['categories', 'workSchedules', 'absences', 'timetableSlots'] as const;

function describeSubject(name: string | null, { t, formatDate }: Locale): string {
  if (name === null) return t('recovery.subjects.storage');
  const month = parseMonthName(name);
  if (month) return t('recovery.monthEntries', { month: formatDate(`${month}-01`, 'monthYear') });
  return t(`recovery.subjects.${NAMED_SUBJECTS.find((subject) => subject === name) ?? 'settings'}`);
}

export function RecoveryScreen() {
  const store = useAppStore();
  const problems = useAppState((state) => state.readProblems);
  const locale = useLocale();
  const { t } = locale;
  return (
    <FailureScreen title={t('recovery.title')} message={t('recovery.message')} onRetry={store.load}>
      <RowGroup>
        {problems.map(({ name, cause }) => (
          <Row
            key={name}
            isEmphasized
            title={describeSubject(name, locale)}
            subtitle={t(`recovery.causes.${cause}`)}
          />
        ))}
      </RowGroup>
    </FailureScreen>
  );
}
