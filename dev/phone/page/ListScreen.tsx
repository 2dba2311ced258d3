import type { VNode } from 'preact';
import { initials, shownTime } from './format';
import { Icon, type IconName } from './Icon';

export interface ListRow {
  key: string;
  title: string;
  detail?: string;
  preview: string;
  at: string;
}

interface Props {
  title: string;
  icon: IconName;
  whenEmpty: string;
  rows: ListRow[];
  onOpen: (key: string) => void;
}

export function ListScreen({ title, icon, whenEmpty, rows, onOpen }: Props): VNode {
  return (
    <>
      <h1 class="large-title">{title}</h1>
      {rows.length === 0 ? (
        <p class="empty">
          <Icon name={icon} />
          {whenEmpty}
        </p>
      ) : (
        <ul class="list">
          {rows.map((row) => (
            <li key={row.key}>
              <button class="row" onClick={() => onOpen(row.key)}>
                <span class="avatar" aria-hidden="true">
                  {initials(row.title)}
                </span>
                <span class="row-title">
                  <strong>{row.title}</strong> <small>{row.detail}</small>
                </span>
                <time dateTime={row.at}>{shownTime(row.at)}</time>
                <span class="preview">{row.preview}</span>
              </button>
            </li>
          ))}
        </ul>
      )}
    </>
  );
}
