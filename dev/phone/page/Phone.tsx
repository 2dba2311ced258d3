import { format } from 'date-fns';
import type { VNode } from 'preact';
import { useState } from 'preact/hooks';
import type { Inbox } from '../types';
import { Icon } from './Icon';
import { Letter } from './Letter';
import { ListScreen } from './ListScreen';
import { TABS, type Tab } from './tabs';
import { Thread } from './Thread';
import { useInbox } from './useInbox';

function Screens({ inbox }: { inbox: Inbox }): VNode {
  const [tab, setTab] = useState<Tab>(TABS[0]);
  // A mail's id, or a guest's number.
  const [opened, setOpened] = useState<string>();
  const close = (): void => setOpened(undefined);

  const mail = inbox.mails.find(({ id }) => id === opened);
  if (mail) return <Letter mail={mail} onBack={close} />;

  const texts = inbox.texts.filter(({ phone }) => phone === opened);
  if (opened && texts.length > 0) {
    return <Thread phone={opened} name={inbox.names[opened]} texts={texts} onBack={close} />;
  }

  return (
    <>
      <ListScreen {...tab} rows={tab.rowsOf(inbox)} onOpen={setOpened} />
      <nav class="tab-bar">
        {TABS.map((item) => (
          <button key={item.title} aria-current={item === tab} onClick={() => setTab(item)}>
            <Icon name={item.icon} />
            {item.title}
          </button>
        ))}
      </nav>
    </>
  );
}

export function Phone(): VNode {
  const { inbox, connected } = useInbox();
  return (
    <>
      <div class="status-bar" aria-hidden="true">
        <span>{format(new Date(), 'h:mm')}</span>
        <span class="camera" />
        <span>
          <Icon name="signal" />
          <Icon name="battery" />
        </span>
      </div>
      {!connected && (
        <p class="problem" role="alert">
          No signal. Is <code>npm run dev</code> still running?
        </p>
      )}
      {inbox ? <Screens inbox={inbox} /> : <p class="empty">Connecting…</p>}
    </>
  );
}
