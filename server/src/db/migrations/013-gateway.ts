export const gateway = `SELECT 1`;
