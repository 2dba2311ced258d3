import type { ComponentChildren, VNode } from 'preact';

interface ShellProps {
  heading: string;
  subheading?: string;
  children: ComponentChildren;
}

/** The brand band, and the column of cards that overlaps it. */
export function Shell({ heading, subheading, children }: ShellProps): VNode {
  return (
    <>
      <header class="band">
        <div class="column">
          <h1>{heading}</h1>
          {subheading && <p>{subheading}</p>}
        </div>
      </header>
      <main class="column">{children}</main>
    </>
  );
}
