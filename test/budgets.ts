import { randomUUID } from 'node:crypto';
import type { Budget } from '../src/domain/records/records';

/** Defaults to a limit of 1,265 hours over all categories in 2026/27. */
export function createBudget(overrides: Partial<Budget> = {}): Budget {
  return {
    id: randomUUID(),
    updatedAt: 1,
    deleted: false,
    startYear: 2026,
    name: 'Directed time',
    kind: 'limit',
    minutes: overrides.percentage ? null : 1265 * 60,
    percentage: null,
    categoryIds: null,
    ...overrides,
  };
}
