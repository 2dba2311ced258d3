import type { FieldDef } from '@turnlark/rules/types/location';
import { use, type ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FormText } from '@/components/form/fields';
import { SubmitContext } from '@/components/form/SubmitContext';
import { wordFieldError, type Binding } from '@/components/form/useBinding';
import type { FieldProps } from '@/components/ui/Field';
import { CheckboxAnswer } from './CheckboxAnswer';
import { ChoiceAnswer } from './ChoiceAnswer';
import { DateAnswer } from './DateAnswer';

interface Props<Typed extends FieldValues, Clean> extends Binding<Typed, Clean> {
  question: FieldDef;
}

export function AnswerField<Typed extends FieldValues, Clean>({
  question,
  ...binding
}: Props<Typed, Clean>): ReactElement {
  const { t } = useTranslation('fields');
  const { label, type, required } = question;
  const words = { label, help: required ? t('required') : undefined };
  if (type !== 'text' && type !== 'number') {
    return <PickedAnswer question={question} {...binding} {...words} />;
  }
  // The device is shared, so it must not offer one guest's answers to the next.
  return (
    <FormText
      {...binding}
      {...words}
      inputMode={type === 'number' ? 'decimal' : 'text'}
      autoComplete="off"
    />
  );
}

function PickedAnswer<Typed extends FieldValues, Clean>({
  question,
  control,
  name,
  ...words
}: Props<Typed, Clean> & FieldProps): ReactElement {
  const submit = use(SubmitContext);
  const { field, fieldState } = useController({ control, name });
  const { ref: register, value, onChange } = field;
  const shared = { ...words, onChange, error: wordFieldError(fieldState.error) };
  const text = String(value ?? '');
  if (question.type === 'date') {
    return <DateAnswer {...shared} ref={register} value={text} onSubmit={submit} />;
  }
  // Focusable, so that a refused save brings it into view.
  return (
    <View ref={register} tabIndex={-1}>
      {question.type === 'checkbox' ? (
        <CheckboxAnswer {...shared} value={value === true} />
      ) : (
        <ChoiceAnswer {...shared} question={question} value={text} />
      )}
    </View>
  );
}
