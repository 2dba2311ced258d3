import type { ComponentChildren, VNode } from 'preact';
import { Icon, type IconName } from './Icon';

interface NoteProps {
  icon: IconName;
  /** Any but `brand` is announced as an alert. */
  tone: 'brand' | 'warning' | 'danger';
  children: ComponentChildren;
}

export function Note({ icon, tone, children }: NoteProps): VNode {
  return (
    <p class={`note ${tone}`} role={tone === 'brand' ? undefined : 'alert'}>
      <Icon name={icon} />
      <span>{children}</span>
    </p>
  );
}
