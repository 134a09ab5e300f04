import type { annualAccount as english } from '../en/annualAccount';

export const annualAccount: typeof english = {
  title: 'Jahreskonto',
  explanation:
    'Der Wochensaldo setzt in den Ferien kein Soll an. Das Jahreskonto verteilt die Arbeitszeit des ganzen Jahres auf die Schulwochen, denn Ferien über den Urlaubsanspruch hinaus sind Arbeitszeit. Deshalb weichen beide voneinander ab.',
  target: 'Jahressoll',
  targetToDate: 'Soll bisher',
  balanceToDate: 'Jahressaldo bisher',
  balance: 'Jahressaldo',
  requiredWeekly: 'Nötig je verbleibender Schulwoche',
  limitedTo: 'Zählt nur: %{names}',
};
