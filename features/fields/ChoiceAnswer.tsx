import type { FieldDef } from '@turnlark/rules/types/location';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipRow } from '@/components/ui/ChipRow';
import { Field, type FieldProps } from '@/components/ui/Field';
import { Select } from '@/components/ui/Select';

const MOST_CHIPS = 8;

interface Props extends FieldProps {
  question: FieldDef;
  value: string;
  onChange: (value: string) => void;
}

/** One tap for a few options, a searchable list for many. An optional choice can be taken back. */
export function ChoiceAnswer({ question, value, onChange, ...words }: Props): ReactElement {
  const { t } = useTranslation('fields');
  // An earlier answer stands, even if it is no longer on offer.
  const offered = new Set(value ? [...question.options, value] : question.options);
  const options = [...offered].map((option) => ({ value: option, label: option }));
  if (options.length > MOST_CHIPS) {
    const blank = value && !question.required ? [{ value: '', label: t('noAnswer') }] : [];
    return <Select {...words} options={[...blank, ...options]} value={value} onChange={onChange} />;
  }
  return (
    <Field {...words}>
      <ChipRow
        kind="radio"
        label={words.label}
        options={options}
        value={value}
        onChange={(chosen) => onChange(chosen === value && !question.required ? '' : chosen)}
      />
    </Field>
  );
}
