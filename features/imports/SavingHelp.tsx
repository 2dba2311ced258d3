import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { ChipRow } from '@/components/ui/ChipRow';

const PROGRAMS = ['excel', 'sheets', 'numbers'] as const;

/** How to get a file out of the program that holds the list. */
export function SavingHelp(): ReactElement {
  const { t } = useTranslation('importing', { keyPrefix: 'saving' });
  const [program, setProgram] = useState<(typeof PROGRAMS)[number]>('excel');
  return (
    <Card title={t('title')}>
      <ChipRow
        label={t('title')}
        options={PROGRAMS.map((value) => ({ value, label: t(`${value}.name`) }))}
        value={program}
        onChange={setProgram}
      />
      <AppText aria-live="polite" variant="small" color="textSecondary">
        {t(`${program}.how`)}
      </AppText>
    </Card>
  );
}
