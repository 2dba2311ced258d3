export const kiosk = `SELECT 1`;
