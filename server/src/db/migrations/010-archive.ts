export const archive = `SELECT 1`;
