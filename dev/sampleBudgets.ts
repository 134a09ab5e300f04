import { DEFAULT_CATEGORY_IDS } from '../src/domain/records/defaults';
import type { Budget } from '../src/domain/records/records';
import { createRecordFields } from './sampleRecordFields';
import type { SampleTexts } from './sampleTexts';

export function createBudgets(startYear: number, names: SampleTexts['budgets']): Budget[] {
  const { school, outsideLessons, parentMeetings } = DEFAULT_CATEGORY_IDS;
  return [
    {
      ...createRecordFields('school-budget'),
      startYear,
      name: names.school,
      kind: 'limit',
      minutes: 820 * 60,
      percentage: null,
      categoryIds: [school, outsideLessons],
    },
    {
      ...createRecordFields('parents-budget'),
      startYear,
      name: names.parents,
      kind: 'target',
      minutes: null,
      percentage: 2,
      categoryIds: [parentMeetings],
    },
  ];
}
