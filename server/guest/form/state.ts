/** A posted form, unchecked. */
export type SentForm = Record<string, unknown>;

export interface FormErrors {
  /** What is wrong with no one field. */
  general?: string;
  fields?: Record<string, string>;
}

export interface FormState {
  sent: SentForm;
  errors: FormErrors;
}

export interface FieldState {
  name: string;
  value: string;
  error?: string;
  focused: boolean;
}

export function sentText(sent: SentForm, name: string): string {
  const value = sent[name];
  return typeof value === 'string' ? value : '';
}

/** `names` are the form's fields in order. The first that is wrong takes the focus. */
export function fieldState({ sent, errors }: FormState, names: string[], name: string): FieldState {
  return {
    name,
    value: sentText(sent, name),
    error: errors.fields?.[name],
    focused: name === names.find((each) => errors.fields?.[each]),
  };
}
