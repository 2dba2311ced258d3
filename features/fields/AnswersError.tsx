import { liveFields } from '@turnlark/rules/fields';
import type { ReactElement } from 'react';
import { get, useFormState, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/ui/AppText';
import type { QuestionsProps } from './CustomFields';

/** Beside Save, since a phone cannot scroll to a choice or a checkbox by focusing it. */
export function AnswersError<Typed extends FieldValues, Clean>({
  control,
  location,
}: QuestionsProps<Typed, Clean>): ReactElement | null {
  const { t } = useTranslation('fields');
  const state = useFormState({ control });
  // Read through `state`, which is new at each change. Its `errors` are changed in place.
  const wrong = liveFields(location).find(({ id }) => get(state, `errors.fields.${id}`));
  if (!wrong) return null;
  return (
    <AppText variant="caption" tone="danger" centered numberOfLines={2}>
      {t('check', { label: wrong.label })}
    </AppText>
  );
}
