import { ActivityIndicator, StyleSheet } from 'react-native';
import { Sheet } from '../../components/layout/Sheet';
import { Notice } from '../../components/ui/Notice';
import { useLazyModule } from '../../hooks/useLazyModule';
import { useLocale } from '../../locales/LocaleProvider';
import type { ScreenProps } from '../../navigation/routes';
import { useTheme } from '../../theme/ThemeProvider';
import { spacing } from '../../theme/tokens';
import { type HolidaySource, PublicHolidaysForm } from './PublicHolidaysForm';

function loadHolidaySource(): Promise<HolidaySource> {
  return import('../../domain/absences/publicHolidays');
}

export function PublicHolidaysSheet({ route }: ScreenProps<'PublicHolidays'>) {
  const { t } = useLocale();
  const { colors } = useTheme();
  const { module: source, hasFailed, retry } = useLazyModule(loadHolidaySource);

  if (source) {
    return <PublicHolidaysForm source={source} initialDate={route.params?.date} />;
  }
  return (
    <Sheet title={t('holidays.public.title')}>
      {!hasFailed ? (
        <ActivityIndicator
          // The native indicator ignores `aria-label`.
          accessible
          accessibilityLabel={t('holidays.public.loading')}
          color={colors.accent}
          style={styles.spinner}
        />
      ) : (
        <Notice
          kind="error"
          message={t('holidays.public.loadFailed')}
          actions={[{ label: t('common.retry'), onPress: retry }]}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ spinner: { padding: spacing.xxl } });
