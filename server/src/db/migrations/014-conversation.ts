export const conversation = `SELECT 1`;
