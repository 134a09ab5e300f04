import { useEffect, useState } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Sheet } from '../../components/layout/Sheet';
import { Notice } from '../../components/ui/Notice';
import { useServices } from '../../hooks/useServices';
import { useLocale } from '../../locales/LocaleProvider';
import type { ScreenProps } from '../../navigation/routes';
import { useTheme } from '../../theme/ThemeProvider';
import { spacing } from '../../theme/tokens';
import { type HolidaySource, PublicHolidaysForm } from './PublicHolidaysForm';

function loadHolidaySource(): Promise<HolidaySource> {
  return import('../../domain/absences/publicHolidays');
}

export function PublicHolidaysSheet({ route }: ScreenProps<'PublicHolidays'>) {
  const { logger } = useServices();
  const { t } = useLocale();
  const { colors } = useTheme();
  const [source, setSource] = useState<HolidaySource | 'loading' | 'failed'>('loading');

  useEffect(() => {
    if (source !== 'loading') return;
    loadHolidaySource().then(setSource, (error: unknown) => {
      logger.logError('Loading the public holiday data failed', error);
      setSource('failed');
    });
  }, [source, logger]);

  if (typeof source === 'object') {
    return <PublicHolidaysForm source={source} initialDate={route.params?.date} />;
  }
  return (
    <Sheet title={t('holidays.public.title')}>
      {source === 'loading' ? (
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
          actions={[{ label: t('common.retry'), onPress: () => setSource('loading') }]}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ spinner: { padding: spacing.xxl } });
