export const classAccounts = {};
