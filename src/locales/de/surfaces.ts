import type { surfaces as english } from '../en/surfaces';

export const surfaces: typeof english = {};
