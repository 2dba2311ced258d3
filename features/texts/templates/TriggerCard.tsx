import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormSwitch } from '@/components/form/fields';
import { Card } from '@/components/ui/Card';
import { UsualNumberField } from '@/features/settings/UsualNumberField';
import type { TemplateProps } from './templateDraft';
import type { AutomaticKind } from './triggers';
import { useDuration } from './useDuration';

const CHOICES: Record<AutomaticKind, number[]> = {
  close: [1, 2, 3, 5, 10],
  followup: [30, 120, 1_440],
  reminder: [60, 180, 1_440],
};

export function TriggerCard({ control, kind }: TemplateProps<AutomaticKind>): ReactElement {
  const { t } = useTranslation('texts');
  const wordDuration = useDuration();
  const isOn = useWatch({ control, name: 'isOn' });
  return (
    <Card>
      <FormSwitch
        control={control}
        name="isOn"
        label={t('editor.automatic')}
        help={t(`kinds.${kind}.help`)}
      />
      {isOn && (
        <UsualNumberField
          control={control}
          name="trigger"
          label={t(`kinds.${kind}.trigger`)}
          usualLabel={t('editor.usual')}
          usual={CHOICES[kind]}
          word={kind === 'close' ? String : wordDuration}
        />
      )}
    </Card>
  );
}
