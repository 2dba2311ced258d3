/** Text, and the part of it that is selected. */
export interface Editing {
  text: string;
  start: number;
  end: number;
}

/** Replaces the selection, and selects `inner`. */
export function splice(
  { text, start, end }: Editing,
  inner: string,
  before = '',
  after = '',
): Editing {
  const from = start + before.length;
  return {
    text: text.slice(0, start) + before + inner + after + text.slice(end),
    start: from,
    end: from + inner.length,
  };
}
