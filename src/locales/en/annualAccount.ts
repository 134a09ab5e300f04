export const annualAccount = {};
