import type { annualAccount as english } from '../en/annualAccount';

export const annualAccount: typeof english = {
  title: 'Jahreskonto',
  explanations: {
    leaveDays:
      'Der Wochensaldo setzt in den Ferien kein Soll an. Das Jahreskonto verteilt die Arbeitszeit des ganzen Jahres auf die Schulwochen, denn Ferien über den Urlaubsanspruch hinaus sind Arbeitszeit. Deshalb weichen beide voneinander ab.',
    contractHours:
      'Der Wochensaldo vergleicht die Zeit mit den Wochenstunden. Das Jahreskonto verteilt die vertraglichen Jahresstunden auf die Schulwochen. Deshalb weichen beide voneinander ab.',
  },
  target: 'Jahressoll',
  targetToDate: 'Jahressoll bisher',
  balanceToDate: 'Jahressaldo bisher',
  balance: 'Jahressaldo',
  requiredWeekly: 'Nötig je verbleibender Schulwoche',
  limitedTo: 'Zählt nur: %{names}',
  adjust: 'Anpassen',
  adjustLabel: 'Jahreskonto anpassen',
  needsHolidays: 'Trage die Ferien dieses Schuljahrs ein, um Jahressoll und Jahressaldo zu sehen.',
  importHolidays: 'Kalenderdatei importieren',
  enterHolidays: 'Selbst eintragen',
  editor: {
    source: 'Jahressoll aus',
    sources: { leaveDays: 'Urlaubstagen', contractHours: 'Vertragsstunden' },
    sourceHints: {
      leaveDays:
        'Das Soll sind deine Wochenstunden über das ganze Jahr, abzüglich Feiertagen und Urlaub. Zähle den Urlaub wie in einer Fünftagewoche: Sechs Wochen sind 30 Tage, auch in Teilzeit.',
      contractHours: 'Gib die Stunden ein, die dein Vertrag für ein ganzes Schuljahr vorsieht.',
    },
    leaveDays: 'Urlaubstage pro Jahr',
    contractHours: 'Stunden pro Jahr',
    invalidLeaveDays: 'Gib bis zu %{limit} Tage ein, etwa 30 oder 27,5.',
    invalidHours: 'Gib bis zu %{limit} Stunden ein, etwa 1265 oder 1804,5.',
    limitCategories: 'Nur einige Kategorien zählen',
    limitCategoriesHint: 'Zum Beispiel die Präsenzzeit',
    countedCategories: 'Kategorien, die zählen',
    noCategories: 'Wähle mindestens eine Kategorie.',
    preview: 'Soll für ein ganzes Jahr',
    previewHint: 'Für %{range}. Ein späterer Beginn und Krankheitstage verringern es anteilig.',
  },
};
