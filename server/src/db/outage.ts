import pg from 'pg';
import { ConnectionError, DatabaseError } from 'sequelize';

// pg gives these no code.
const LOST_CONNECTION = /^Connection terminated|is not queryable$|^timeout (expired|exceeded when)/;
const BROKEN_SOCKET = [
  'ECONNREFUSED',
  'ECONNRESET',
  'EPIPE',
  'ETIMEDOUT',
  'EHOSTUNREACH',
  'ENETUNREACH',
  'ENOTFOUND',
  'EAI_AGAIN',
];
// A server in another language translates the severity, but never the code.
const SESSION_ENDED = /^(57P0.|25P03|53300)$/;

/** Whether the database was out of reach, as opposed to refusing a statement. */
export function isOutage(error: unknown): boolean {
  if (error instanceof ConnectionError) return true;
  if (error instanceof DatabaseError) return isOutage(error.parent);
  if (error instanceof pg.DatabaseError)
    return error.severity === 'FATAL' || SESSION_ENDED.test(error.code ?? '');
  if (!(error instanceof Error)) return false;
  const { code = '', syscall, message } = error as NodeJS.ErrnoException;
  return syscall === 'connect' || BROKEN_SOCKET.includes(code) || LOST_CONNECTION.test(message);
}
