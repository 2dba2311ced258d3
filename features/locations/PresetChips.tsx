import { PRESET_KINDS, PRESETS, type PresetKind } from '@turnlark/rules/presets';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChipRow } from '@/components/ui/ChipRow';
import { Field } from '@/components/ui/Field';
import type { TopicProps } from '@/features/settings/SettingsForm';
import type { LocationDraft } from './locationDraft';
import type { CleanLocation } from './locationFormSchema';

export function PresetChips({ control }: TopicProps<LocationDraft, CleanLocation>): ReactElement {
  const { t } = useTranslation('locations', { keyPrefix: 'preset' });
  const { field: preset } = useController({ control, name: 'preset' });
  const { field: pace } = useController({ control, name: 'defaultServiceMin' });
  const kind = preset.value ?? 'other';
  const { fields, defaultServiceMin, onePlacePerPhone, displayTicketsOnly } = PRESETS[kind];
  const effects = [
    fields.length > 0 && t('asks', { labels: fields.map(({ label }) => `“${label}”`).join(', ') }),
    onePlacePerPhone && t('onePlace'),
    displayTicketsOnly && t('ticketsOnly'),
  ].filter(Boolean);

  function choose(next: PresetKind): void {
    preset.onChange(next);
    // A pace that the owner typed stays.
    if (pace.value === String(defaultServiceMin))
      pace.onChange(String(PRESETS[next].defaultServiceMin));
  }

  return (
    <Field label={t('label')} help={t('help', { effects: effects.join(' ') || t('purpose') })}>
      <ChipRow
        kind="radio"
        label={t('label')}
        options={PRESET_KINDS.map((value) => ({ value, label: t(`kinds.${value}`) }))}
        value={kind}
        onChange={choose}
      />
    </Field>
  );
}
