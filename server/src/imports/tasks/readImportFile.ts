import type { FileReading } from '@turnlark/rules/imports/plan';
import { v4 } from 'uuid';
import { keyedHash } from '../../hashing';
import { wordProblem } from '../../http/wordProblem';
import { serveTask } from '../../threads/serveTask';
import { readFile, type FileToRead } from '../readFile';

export function readImportFile(
  task: FileToRead & { locationId: string; secretKey: string },
): Promise<FileReading> {
  const { locationId } = task;
  // Keyed, because an entry's id outlives its anonymizing.
  const toId = (identity: string): string =>
    v4({ random: Buffer.from(keyedHash(task, `import ${locationId} ${identity}`), 'base64url') });
  return readFile(task, toId, wordProblem);
}

serveTask(readImportFile);
