import type { categories as english } from '../en/categories';

export const categories: typeof english = {};
