import type { VNode } from 'preact';
import { Icon, type IconName } from '../page/Icon';

interface Props {
  icon: IconName;
  title: string;
  body: string;
}

/** Fills a screen that has no line to show. */
export function Standby({ icon, title, body }: Props): VNode {
  return (
    <main class="standby quiet">
      <Icon name={icon} />
      <h1>{title}</h1>
      <p>{body}</p>
    </main>
  );
}
