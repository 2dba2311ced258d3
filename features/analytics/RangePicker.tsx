import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipRow } from '@/components/ui/ChipRow';
import { RangeSheet } from './RangeSheet';
import { PRESETS, type RangeChoice } from './useDayRange';

const CHIPS = [...PRESETS, 'custom'] as const;

/** Takes what `useDayRange` returns. */
export function RangePicker({ range, preset, choose }: RangeChoice): ReactElement {
  const { t } = useTranslation('analytics');
  const [isAsking, setIsAsking] = useState(false);
  return (
    <>
      <ChipRow
        kind="radio"
        label={t('range.label')}
        options={CHIPS.map((value) => ({ value, label: t(`range.${value}`) }))}
        value={preset ?? 'custom'}
        onChange={(value) => (value === 'custom' ? setIsAsking(true) : choose(value))}
      />
      {isAsking && <RangeSheet range={range} onPick={choose} onClose={() => setIsAsking(false)} />}
    </>
  );
}
