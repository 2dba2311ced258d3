import { nanoid } from '@reduxjs/toolkit';
import { nextTask } from '@/services/nextTask';

const SLICE = 1_000;

async function stringifyList(list: unknown[]): Promise<string> {
  const slices: string[] = [];
  for (let start = 0; start < list.length; start += SLICE) {
    slices.push(JSON.stringify(list.slice(start, start + SLICE)).slice(1, -1));
    await nextTask();
  }
  return `[${slices.join()}]`;
}

/** `JSON.stringify`, in steps so short that a long line never holds up a tap or a scroll. */
export async function stringifyInSlices(value: object): Promise<string> {
  await nextTask();
  const gap = nanoid();
  const longLists: unknown[][] = [];
  const outline = JSON.stringify(value, (_key, part: unknown) => {
    if (!Array.isArray(part) || part.length <= SLICE) return part;
    longLists.push(part);
    return gap;
  });
  const pieces = outline.split(`"${gap}"`);
  for (const [index, list] of longLists.entries()) pieces[index] += await stringifyList(list);
  return pieces.join('');
}
