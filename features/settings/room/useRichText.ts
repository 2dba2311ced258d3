import type { RichToken } from '@turnlark/rules/richText';
import { useEffect, useState } from 'react';
import { useIsOnline } from '@/features/sync/useIsOnline';

export interface RichNode {
  token: RichToken;
  children: RichNode[];
}

function treeOf(tokens: RichToken[]): RichNode[] {
  const top: RichNode[] = [];
  const open: RichNode[] = [];
  for (const token of tokens) {
    if (token.nesting < 0) {
      open.pop();
      continue;
    }
    const node = { token, children: treeOf(token.children ?? []) };
    (open.at(-1)?.children ?? top).push(node);
    if (token.nesting > 0) open.push(node);
  }
  return top;
}

type Missing = 'loading' | 'unavailable';

/** The parser is large and only this screen needs it, so a browser fetches it on first use. */
export function useRichText(source: string): RichNode[] | Missing {
  const isOnline = useIsOnline();
  const [parser, setParser] = useState<Awaited<ReturnType<typeof loadParser>> | Missing>('loading');
  useEffect(() => {
    loadParser().then(setParser, () => setParser('unavailable'));
  }, [isOnline]);
  return typeof parser === 'string' ? parser : treeOf(parser.parseRichText(source));
}

async function loadParser(): Promise<{ parseRichText: (source: string) => RichToken[] }> {
  return import('@turnlark/rules/richText');
}
