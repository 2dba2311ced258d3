export const checkIn = `SELECT 1`;
