import { useFonts } from 'expo-font';
import { ScrollView, StyleSheet, View } from 'react-native';
import { BrandMark } from '../../src/components/ui/BrandMark';
import { Button } from '../../src/components/ui/Button';
import { Hero } from '../../src/components/ui/Hero';
import { Notice } from '../../src/components/ui/Notice';
import { useLocale } from '../../src/locales/LocaleProvider';
import { FONT_ASSETS } from '../../src/theme/fonts';
import { useTheme } from '../../src/theme/ThemeProvider';
import { spacing } from '../../src/theme/tokens';
import type { LockStatus } from './writerLock';

interface AlreadyOpenScreenProps {
  status: LockStatus;
  onTakeOver: () => void;
}

export function AlreadyOpenScreen({ status, onTakeOver }: AlreadyOpenScreenProps) {
  const { colors } = useTheme();
  const { t } = useLocale();
  useFonts(FONT_ASSETS);
  return (
    <ScrollView style={{ backgroundColor: colors.background }} contentContainerStyle={styles.page}>
      <View style={styles.content}>
        <Hero
          title={t('desktopApp.alreadyOpen.title')}
          message={t('desktopApp.alreadyOpen.message')}
        >
          <BrandMark size={72} />
        </Hero>
        <Button
          label={t('desktopApp.alreadyOpen.action')}
          isBusy={status === 'takingOver'}
          onPress={onTakeOver}
        />
        {(status === 'refused' || status === 'timedOut') && (
          <Notice kind="error" message={t(`desktopApp.alreadyOpen.${status}`)} />
        )}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.lg },
  content: { width: '100%', maxWidth: 420, gap: spacing.lg },
});
