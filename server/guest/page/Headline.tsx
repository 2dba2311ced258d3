import type { ComponentChildren, VNode } from 'preact';
import { Icon, type IconName } from './Icon';

export interface Emblem {
  icon: IconName;
  tone: 'brand' | 'success' | 'warning' | 'neutral' | 'calling';
}

interface HeadlineProps extends Emblem {
  title: string;
  body: string;
  children?: ComponentChildren;
}

/** Where things stand, in an icon, a title and a sentence. */
export function Headline({ icon, tone, title, body, children }: HeadlineProps): VNode {
  return (
    <div class={`headline ${tone}`}>
      <span class="emblem">
        <Icon name={icon} />
      </span>
      <h2>{title}</h2>
      {children}
      <p class="aside">{body}</p>
    </div>
  );
}
