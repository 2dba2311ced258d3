import { liveFields } from '@turnlark/rules/fields';
import { GUEST_COLUMNS, type ColumnTarget } from '@turnlark/rules/types/imports';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import type { Option } from '@/components/ui/ChipRow';
import { Notice } from '@/components/ui/Notice';
import { Select } from '@/components/ui/Select';
import { useCurrentLocation } from '@/features/session/useCurrentLocation';
import { OnlineButton } from '@/features/settings/OnlineButton';
import { assignColumn, tellsWho } from './columnChoices';
import { FileCard } from './FileCard';
import { shortenCell } from './shortenCell';
import { StepHeading } from './StepHeading';
import { StepPage } from './StepPage';
import type { StepProps } from './useImport';

/** Corrections stay on the device until Continue, since each reading uploads the file again. */
export function ColumnsStep({ flow, draft }: StepProps): ReactElement {
  const { t } = useTranslation('importing');
  const location = useCurrentLocation();
  const { columns } = draft.preview;
  const [targets, setTargets] = useState(() => columns.map(({ target }) => target));
  const isChanged = columns.some(({ target }, index) => target !== targets[index]);
  const options: Option<ColumnTarget>[] = [
    ...GUEST_COLUMNS.map((value) => ({ value, label: t(`target.${value}`) })),
    ...liveFields(location).map(({ id, label }) => ({ value: `field:${id}` as const, label })),
    { value: 'ignore', label: t('target.ignore') },
  ];

  return (
    <StepPage
      flow={flow}
      action={
        <>
          {!tellsWho(targets) && <Notice tone="warning" message={t('columns.needsWho')} />}
          <OnlineButton
            label={t('continue')}
            busy={flow.isBusy}
            disabled={!tellsWho(targets)}
            onPress={() =>
              // An earlier answer about dates was for other columns.
              flow.answer(isChanged ? { columns: targets.join(), dateOrder: undefined } : {})
            }
          />
        </>
      }
    >
      <StepHeading step="columns" />
      <FileCard flow={flow} draft={draft} />
      <Card title={t('columns.list')}>
        {columns.map(({ letter, header, samples }, index) => (
          <Select
            key={letter}
            label={t(header ? 'columns.named' : 'columns.unnamed', {
              letter,
              header: shortenCell(header),
            })}
            help={samples.map(shortenCell).join(' · ') || t('columns.empty')}
            options={options}
            value={targets[index]}
            onChange={(target) => setTargets(assignColumn(targets, index, target as ColumnTarget))}
          />
        ))}
      </Card>
    </StepPage>
  );
}
