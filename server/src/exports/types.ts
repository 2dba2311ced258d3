import type { Cell, Sheet } from '@turnlark/rules/sheets/types';

/** A sheet whose rows come a batch at a time, as they are asked for. */
export type StreamedSheet = Sheet<AsyncIterable<Cell[][]> | Iterable<Cell[][]>>;

/** Each batch of rows as JSON. A blob reaches another thread without being copied. */
export type PackedSheet = Sheet<Blob[]>;
