import type { Entry } from '@turnlark/rules/types/entry';
import { useState } from 'react';

const TABS = ['messages', 'history', 'waiver'] as const;
type Tab = (typeof TABS)[number];

export interface RecordTabs {
  offered: Tab[];
  shown: Tab;
  show(tab: Tab): void;
  hasReplyBox: boolean;
}

export function useRecordTabs(entry: Entry): RecordTabs {
  const [chosen, show] = useState<Tab>('messages');
  const offered = TABS.filter(
    (tab) => tab !== 'waiver' || entry.waiverPending || entry.waiverSignedAt,
  );
  const shown = offered.includes(chosen) ? chosen : 'messages';
  return { offered, shown, show, hasReplyBox: shown === 'messages' && !entry.anonymized };
}
