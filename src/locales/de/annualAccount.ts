import type { annualAccount as english } from '../en/annualAccount';

export const annualAccount: typeof english = {};
