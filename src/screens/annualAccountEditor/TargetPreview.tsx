import { useAnnualAccount } from '../../components/reports/useAnnualAccount';
import { useReport } from '../../components/reports/useReport';
import { AppText } from '../../components/ui/AppText';
import { Card } from '../../components/ui/Card';
import { Stat } from '../../components/ui/Stat';
import type { AnnualTerms } from '../../domain/reports/annualAccount';
import { getSchoolYearRange } from '../../domain/time/calendarDate';
import { useTodayDate } from '../../hooks/useClock';
import { useLocale } from '../../locales/LocaleProvider';
import { useTheme } from '../../theme/ThemeProvider';

interface TargetPreviewProps {
  terms: AnnualTerms;
  schoolYearStart: string;
}

/** The target that `terms` give for the current school year. */
export function TargetPreview({ terms, schoolYearStart }: TargetPreviewProps) {
  const { colors } = useTheme();
  const { t, formatDateRange } = useLocale();
  const range = getSchoolYearRange(useTodayDate(), schoolYearStart);
  const account = useAnnualAccount(useReport(range), terms);
  return (
    <Card tint={colors.accent}>
      <Stat
        variant="title"
        label={t('annualAccount.editor.preview')}
        minutes={account.yearTargetMinutes}
      />
      <AppText variant="footnote" tone="secondaryText">
        {t('annualAccount.editor.previewHint', { range: formatDateRange(range) })}
      </AppText>
    </Card>
  );
}
