import { Platform } from 'react-native';
import { useSyncEngine } from '../../components/sync/useSync';
import { Row } from '../../components/ui/Row';
import { RowGroup } from '../../components/ui/RowGroup';
import { useLocale } from '../../locales/LocaleProvider';
import { useTheme } from '../../theme/ThemeProvider';

// Each phone has other surfaces, and a subscription from a desktop storefront unlocks none of them.
const WIDGET_BENEFIT = Platform.select({
  ios: 'iosWidgets',
  android: 'androidWidgets',
  default: 'otherWidgets',
} as const);

const BENEFITS = [
  { name: 'reports', icon: 'trend', hue: 'violet' },
  { name: 'pdf', icon: 'document', hue: 'pink' },
  { name: WIDGET_BENEFIT, icon: 'grid', hue: 'teal' },
  { name: 'sync', icon: 'cloud', hue: 'blue' },
] as const;

export function Benefits() {
  const { t } = useLocale();
  const { getHueColor } = useTheme();
  const syncEngine = useSyncEngine();
  const benefits = BENEFITS.filter(({ name }) => name !== 'sync' || syncEngine);
  return (
    <RowGroup>
      {benefits.map(({ name, icon, hue }) => (
        <Row
          key={name}
          isEmphasized
          icon={icon}
          iconColor={getHueColor(hue)}
          title={t(`subscription.benefits.${name}.title`)}
          subtitle={t(`subscription.benefits.${name}.message`)}
        />
      ))}
    </RowGroup>
  );
}
