import { useCategoryLookup } from '../../components/categories/useCategoryLookup';
import { DurationText } from '../../components/ui/DurationText';
import { Row } from '../../components/ui/Row';
import { RowGroup } from '../../components/ui/RowGroup';
import { Section } from '../../components/ui/Section';
import type { Report } from '../../domain/counting/report';
import { useLocale } from '../../locales/LocaleProvider';

/** The legend for the colors of the day bars. */
export function WeekCategories({ week }: { week: Report }) {
  const { t } = useLocale();
  const getCategory = useCategoryLookup();
  if (week.categories.length === 0) return null;
  return (
    <Section title={t('week.byCategory')}>
      <RowGroup>
        {week.categories.map(({ categoryId, recordedMinutes }) => {
          const { name, icon, color } = getCategory(categoryId);
          return (
            <Row key={categoryId} title={name} icon={icon} iconColor={color}>
              <DurationText variant="calloutStrong" minutes={recordedMinutes} />
            </Row>
          );
        })}
      </RowGroup>
    </Section>
  );
}
