import type { Page } from '@playwright/test';
import type { Translate } from '../../src/locales/locale';
import { createEntry, createSchedule } from '../../test/records';
import { createSchoolDay } from '../../test/timetable';
import { openApp } from '../support/openApp';
import type { Scene } from '../support/scenes';

async function openCatchUp(page: Page, t: Translate, slotWeekdays = [1, 2]): Promise<void> {
  const records = {
    workSchedules: [createSchedule({ validFromDate: '2027-01-07' })],
    entries: [createEntry('2027-01-07 08:00', '16:00')],
    timetableSlots: slotWeekdays.flatMap(createSchoolDay),
  };
  await openApp(page, { records });
  await page.getByRole('button', { name: t('catchUp.daysWithoutHours', { count: 4 }) }).click();
  await page.getByText(t('catchUp.missing')).waitFor();
}

export const scenes: Scene[] = [
  {
    name: 'days',
    runSteps: ({ page, t }) => openCatchUp(page, t),
  },
  {
    name: 'change',
    async runSteps({ page, t }) {
      await openCatchUp(page, t);
      await page
        .getByRole('button', { name: t('catchUp.change') })
        .first()
        .click();
    },
  },
  {
    name: 'done',
    async runSteps({ page, t }) {
      await openCatchUp(page, t, []);
      await page.getByRole('button', { name: t('catchUp.didNotWorkOnDays', { count: 4 }) }).click();
      await page.getByText(t('catchUp.done.title')).waitFor();
    },
  },
];
