import type { FieldDef } from '@turnlark/rules/types/location';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SubmitContext } from '@/components/form/SubmitContext';
import { answerDraft } from '@/features/fields/answerDraft';
import { CustomFields } from '@/features/fields/CustomFields';
import { Preview } from '../Preview';

/** The real inputs, to try out. Enter in them saves nothing. */
export function FieldsPreview({ fields }: { fields: FieldDef[] }): ReactElement {
  return (
    <Preview>
      <SubmitContext value={undefined}>
        {fields.map((field) => (
          <TrialField key={`${field.id} ${field.type}`} {...field} />
        ))}
      </SubmitContext>
    </Preview>
  );
}

function TrialField(draft: FieldDef): ReactElement {
  const { t } = useTranslation('settings');
  const label = draft.label.trim() || t('fields.untitled');
  const options = [...new Set(draft.options.map((option) => option.trim()))].filter(Boolean);
  const location = { fields: [{ ...draft, label, options }] };
  const { control } = useForm({ defaultValues: { fields: answerDraft(location) } });
  return <CustomFields control={control} location={location} />;
}
