import type { WorkSchedule } from '../../domain/records/records';
import { upsertSchedule } from '../../domain/schedules/scheduleHistory';
import type { WorkTerms } from '../../domain/schedules/workSchedule';
import { PlanPreview } from '../schedules/PlanPreview';
import { useSchedules } from '../schedules/useSchedules';
import { PlanEffectNotice } from './PlanEffectNotice';

interface PlanFooterProps {
  terms: WorkTerms | null;
  /** What Save would store, or `null` while a field is invalid. */
  schedule: WorkSchedule | null;
}

/** The result of a working-time form. As a sheet's footer, it is visible whenever Save is. */
export function PlanFooter({ terms, schedule }: PlanFooterProps) {
  const schedules = useSchedules();
  return (
    <>
      <PlanPreview terms={terms} />
      {schedule && <PlanEffectNotice workSchedules={upsertSchedule(schedules, schedule)} />}
    </>
  );
}
