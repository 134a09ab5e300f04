import { Sheet } from '../../components/layout/Sheet';
import { LockedFeatureCard } from '../../components/subscription/LockedFeatureCard';
import { useIsEntitled } from '../../components/subscription/useIsEntitled';
import { Notice } from '../../components/ui/Notice';
import { useNow } from '../../hooks/useClock';
import { useServices } from '../../hooks/useServices';
import { useAppStore, useStoreState } from '../../hooks/useStoreState';
import { getBudgetName } from '../../locales/budgetTexts';
import { useLocale } from '../../locales/LocaleProvider';
import type { ScreenProps } from '../../navigation/routes';
import { NameFields } from './AuthorFields';
import { createBudgetDocument } from './createExportFile';
import { DocumentCard } from './DocumentCard';
import { ExportAction } from './ExportAction';

export function BudgetExportSheet({ route }: ScreenProps<'BudgetExport'>) {
  const store = useAppStore();
  const { files } = useServices();
  const locale = useLocale();
  const { t } = locale;
  const now = useNow();
  const isEntitled = useIsEntitled();
  const budget = useStoreState(({ budgets }) =>
    budgets.find(({ id }) => id === route.params.budgetId),
  );
  const title = t('exports.budget.title');

  if (!isEntitled) {
    return (
      <Sheet title={title}>
        <LockedFeatureCard
          title={t('exports.budget.contentsTitle')}
          message={t('exports.budget.contents')}
        />
      </Sheet>
    );
  }
  if (!budget) {
    return (
      <Sheet title={title}>
        <Notice kind="info" message={t('exports.budget.deleted')} />
      </Sheet>
    );
  }
  const shareFile = () =>
    files.sharePdf(createBudgetDocument({ state: store.getState(), now, locale }, budget));
  return (
    <Sheet title={title} footer={<ExportAction format="pdf" onExport={shareFile} />}>
      <DocumentCard
        icon="document"
        title={t('exports.budget.contentsTitle')}
        subtitle={getBudgetName(budget, locale)}
        description={t('exports.budget.contents')}
      />
      <NameFields />
    </Sheet>
  );
}
