import { once } from 'node:events';
import type { Readable } from 'node:stream';
import { promisify } from 'node:util';
import { Refusal } from '@turnlark/rules/refusal';
import { fileTooLarge } from '@turnlark/rules/routes/define';
import express, { type Request, type Response } from 'express';
import { sendStream } from './sendStream';

export interface Upload {
  /** Empty if the request had no body. */
  file: Buffer;
  /** As the sender named it, so only a hint. */
  contentType: string;
}

export interface Download {
  /** Its extension decides the content type. */
  name: string;
  content: Uint8Array | Readable;
}

export async function readUpload(
  request: Request,
  response: Response,
  maxBytes: number,
): Promise<Upload> {
  try {
    await promisify(express.raw({ type: () => true, limit: maxBytes }))(request, response);
  } catch (error) {
    if ((error as { type?: string }).type !== 'entity.too.large') throw error;
    const { code, values } = fileTooLarge(maxBytes);
    throw new Refusal('tooLarge', code, { values });
  }
  const file = (request.body as Buffer | undefined) ?? Buffer.alloc(0);
  return { file, contentType: request.get('Content-Type') ?? '' };
}

export async function sendDownload(response: Response, { name, content }: Download): Promise<void> {
  if (content instanceof Uint8Array) {
    response.attachment(name).send(content);
    return;
  }
  // Until there is something to send, a failure can still be answered in words.
  await once(content, 'readable');
  await sendStream(response.attachment(name), content);
}
