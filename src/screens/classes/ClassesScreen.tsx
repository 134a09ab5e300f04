import { Screen } from '../../components/layout/Screen';
import { BackHeader } from '../../components/layout/ScreenHeader';
import { EmptyState } from '../../components/ui/EmptyState';
import { Row } from '../../components/ui/Row';
import { RowGroup } from '../../components/ui/RowGroup';
import { Section } from '../../components/ui/Section';
import { useLocale } from '../../locales/LocaleProvider';
import type { ScreenProps } from '../../navigation/routes';
import { useClassUsage } from './useClassUsage';

export function ClassesScreen({ navigation }: ScreenProps<'Classes'>) {
  const { t } = useLocale();
  const classes = useClassUsage();
  return (
    <Screen header={<BackHeader title={t('classes.title')} />}>
      {classes.length === 0 ? (
        <EmptyState
          icon="tag"
          title={t('classes.empty.title')}
          message={t('classes.empty.message')}
        />
      ) : (
        <Section footer={t('classes.hint')}>
          <RowGroup>
            {classes.map(({ className, entryCount, slotCount }) => (
              <Row
                key={className}
                isEmphasized
                icon="tag"
                title={className}
                subtitle={[
                  entryCount > 0 && t('classes.entryCount', { count: entryCount }),
                  slotCount > 0 && t('timetable.slotCount', { count: slotCount }),
                ]
                  .filter(Boolean)
                  .join(' · ')}
                onPress={() => navigation.navigate('ClassEditor', { className })}
              />
            ))}
          </RowGroup>
        </Section>
      )}
    </Screen>
  );
}
