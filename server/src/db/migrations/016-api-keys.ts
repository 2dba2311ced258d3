export const apiKeys = `SELECT 1`;
