import { liveFields } from '@turnlark/rules/fields';
import type { Location } from '@turnlark/rules/types/location';
import type { ReactElement } from 'react';
import type { FieldValues, Path } from 'react-hook-form';
import type { Binding } from '@/components/form/useBinding';
import { AnswerField } from './AnswerField';

export interface QuestionsProps<Typed extends FieldValues, Clean> extends Pick<
  Binding<Typed, Clean>,
  'control'
> {
  location: Pick<Location, 'fields'>;
}

/** A location's own questions, bound to the form's `fields`. The parent spaces them. */
export function CustomFields<Typed extends FieldValues, Clean>({
  control,
  location,
}: QuestionsProps<Typed, Clean>): ReactElement {
  return (
    <>
      {liveFields(location).map((question) => (
        <AnswerField
          key={question.id}
          control={control}
          name={`fields.${question.id}` as Path<Typed>}
          question={question}
        />
      ))}
    </>
  );
}
