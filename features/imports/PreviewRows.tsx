import type { ImportPreview } from '@turnlark/rules/types/imports';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { ChipRow } from '@/components/ui/ChipRow';
import { GuestFacts } from './GuestFacts';
import { ProblemRows } from './ProblemRows';
import { RowList } from './RowList';

/** What needs attention comes first. */
const GROUPS = ['problems', 'ready', 'skipped'] as const;

export function PreviewRows({ preview }: { preview: ImportPreview }): ReactElement | null {
  const { t } = useTranslation('importing', { keyPrefix: 'groups' });
  const [chosen, setChosen] = useState<(typeof GROUPS)[number]>();
  const rows = {
    ready: preview.rows.filter(({ skip }) => !skip),
    skipped: preview.rows.filter(({ skip }) => skip),
  };
  const sizes = {
    problems: preview.counts.withProblems,
    ready: rows.ready.length,
    skipped: rows.skipped.length,
  };
  const groups = GROUPS.filter((group) => sizes[group] > 0);
  const shown = groups.find((group) => group === chosen) ?? groups[0];
  if (!shown) return null;

  return (
    <Card>
      <ChipRow
        label={t('label')}
        options={groups.map((value) => ({
          value,
          label: t('counted', { group: t(value), size: sizes[value] }),
        }))}
        value={shown}
        onChange={setChosen}
      />
      {shown === 'problems' ? (
        <ProblemRows problems={preview.problems} />
      ) : (
        <RowList
          key={shown}
          label={t(shown)}
          rows={rows[shown]}
          renderDetail={(guest) => <GuestFacts guest={guest} />}
        />
      )}
    </Card>
  );
}
