import type { VNode } from 'preact';
import { Icon } from './Icon';

interface Props {
  title: string;
  subtitle: string;
  onBack: () => void;
}

export function TopBar({ title, subtitle, onBack }: Props): VNode {
  return (
    <header class="top-bar">
      <button class="round" aria-label="Back" onClick={onBack}>
        <Icon name="back" />
      </button>
      <div>
        <h1>{title}</h1>
        <small>{subtitle}</small>
      </div>
    </header>
  );
}
