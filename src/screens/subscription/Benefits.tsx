import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { useServices } from '../../hooks/useServices';
import { useLocale } from '../../locales/LocaleProvider';
import { useTheme } from '../../theme/ThemeProvider';

const BENEFITS = [
  { name: 'reports', icon: 'trend', hue: 'violet' },
  { name: 'pdf', icon: 'document', hue: 'pink' },
  { name: 'widgets', icon: 'grid', hue: 'teal' },
  { name: 'sync', icon: 'cloud', hue: 'blue' },
] as const;

export function Benefits() {
  const { t } = useLocale();
  const { getHueColor } = useTheme();
  const { syncClient } = useServices();
  const benefits = BENEFITS.filter(({ name }) => name !== 'sync' || syncClient);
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
