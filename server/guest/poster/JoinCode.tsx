import type { VNode } from 'preact';

/** `svg` comes from `drawJoinCode`: two paths, with nobody's text in them. */
export function JoinCode({ svg, label }: { svg: string; label: string }): VNode {
  return (
    <div class="code" role="img" aria-label={label} dangerouslySetInnerHTML={{ __html: svg }} />
  );
}
