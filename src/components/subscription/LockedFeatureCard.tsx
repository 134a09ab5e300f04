import { useNavigation } from '@react-navigation/native';
import { useLocale } from '../../locales/LocaleProvider';
import { useTheme } from '../../theme/ThemeProvider';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { useLayout } from '../ui/useLayout';

/** Replaces a paid feature with its description and a link to the subscription. */
export function LockedFeatureCard({ title, message }: { title: string; message: string }) {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const { t } = useLocale();
  const { isWide } = useLayout();
  return (
    <Card tint={colors.accent}>
      <Badge icon="lock" label={t('common.locked.badge')} color={colors.accent} />
      <AppText role="heading" variant="subtitle">
        {title}
      </AppText>
      <AppText variant="callout" tone="secondaryText">
        {message}
      </AppText>
      <Button
        label={t('common.locked.action')}
        onPress={() => navigation.navigate('Subscription')}
        style={isWide && { alignSelf: 'flex-start' }}
      />
    </Card>
  );
}
