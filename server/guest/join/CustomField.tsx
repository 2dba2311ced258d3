import type { FieldDef } from '@turnlark/rules/types/location';
import type { VNode } from 'preact';
import { CheckboxField, InputField, SelectField } from '../form/Field';
import type { FieldState } from '../form/state';
import type { Words } from '../page/words';

const INPUTS = {
  text: { autocomplete: 'off' },
  number: { autocomplete: 'off', inputmode: 'decimal' },
  date: { type: 'date', max: '2999-12-31' },
} as const;

interface CustomFieldProps extends FieldState {
  words: Words['join'];
  definition: FieldDef;
}

export function CustomField({ words, definition, ...state }: CustomFieldProps): VNode {
  const { type, options, required } = definition;
  const label = (
    <>
      {definition.label} {!required && <span class="optional">{words.optional}</span>}
    </>
  );
  const field = { label, required, ...state };
  if (type === 'checkbox') return <CheckboxField {...field} />;
  if (type === 'select') return <SelectField prompt={words.choose} options={options} {...field} />;
  return <InputField input={INPUTS[type]} {...field} />;
}
