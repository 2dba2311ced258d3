import pg from 'pg';
import { pino, type DestinationStream, type LevelWithSilent, type Logger } from 'pino';
import { BaseError } from 'sequelize';
import { isOutage } from './db/outage';

/** Database and parser errors quote the values they stumbled on, which may be a guest's. */
function quotesData(error: Error): boolean {
  const fromDatabase = error instanceof BaseError || error instanceof pg.DatabaseError;
  return (fromDatabase && !isOutage(error)) || error instanceof SyntaxError;
}

/** Picks what is safe: errors also carry SQL, parameters, row detail and request bodies. */
function describeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  const source = ('parent' in error && error.parent) || error;
  const { code, table, column, constraint } = source as Partial<pg.DatabaseError>;
  return {
    type: error.name,
    message: quotesData(error) ? undefined : error.message,
    code,
    table,
    column,
    constraint,
    stack: error.stack?.replace(error.message, '').match(/(?<=^ +)at .*/gm),
  };
}

/** Log a fault as `log.error({ err }, 'What failed')`. */
export function createLog(level: LevelWithSilent, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: describeError } }, destination);
}
