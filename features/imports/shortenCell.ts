const SHOWN_LENGTH = 40;

/** Enough of a cell to recognize it by. */
export function shortenCell(cell: string): string {
  const characters = [...cell.replace(/\s+/g, ' ')];
  return characters.slice(0, SHOWN_LENGTH).join('') + (characters.length > SHOWN_LENGTH ? '…' : '');
}
