import type { ComponentChildren, InputHTMLAttributes, VNode } from 'preact';
import { Icon } from '../page/Icon';
import type { FieldState } from './state';

interface FieldProps extends FieldState {
  label: ComponentChildren;
  hint?: string;
  required?: boolean;
}

interface ControlAttributes {
  id: string;
  name: string;
  required?: boolean;
  autofocus: boolean;
  'aria-invalid': boolean;
  'aria-describedby'?: string;
}

function controlOf({ name, required, focused, error, hint }: FieldProps): ControlAttributes {
  const describedBy = [error && `${name}-error`, hint && `${name}-hint`].filter(Boolean).join(' ');
  return {
    id: name,
    name,
    required,
    autofocus: focused,
    'aria-invalid': Boolean(error),
    'aria-describedby': describedBy || undefined,
  };
}

export function FieldError({ name, error }: Pick<FieldState, 'name' | 'error'>): VNode | null {
  if (!error) return null;
  return (
    <p class="error" id={`${name}-error`}>
      <Icon name="warning" />
      {error}
    </p>
  );
}

function Labelled({ field, children }: { field: FieldProps; children: ComponentChildren }): VNode {
  const { name, label, hint, error } = field;
  return (
    <div class="field">
      <label for={name}>{label}</label>
      <div class="control">{children}</div>
      <FieldError name={name} error={error} />
      {hint && (
        <p class="caption" id={`${name}-hint`}>
          {hint}
        </p>
      )}
    </div>
  );
}

interface InputFieldProps extends FieldProps {
  input: InputHTMLAttributes<HTMLInputElement>;
  before?: ComponentChildren;
  after?: ComponentChildren;
}

export function InputField({ input, before, after, ...field }: InputFieldProps): VNode {
  return (
    <Labelled field={field}>
      {before}
      <input value={field.value} {...input} {...controlOf(field)} />
      {after}
    </Labelled>
  );
}

interface SelectFieldProps extends FieldProps {
  prompt: string;
  options: string[];
}

export function SelectField({ prompt, options, ...field }: SelectFieldProps): VNode {
  return (
    <Labelled field={field}>
      <select {...controlOf(field)}>
        <option value="">{prompt}</option>
        {options.map((option) => (
          <option key={option} value={option} selected={option === field.value}>
            {option}
          </option>
        ))}
      </select>
      <Icon name="down" />
    </Labelled>
  );
}

export function CheckboxField(field: FieldProps): VNode {
  return (
    <div class="field">
      <label class="tick">
        <input
          {...controlOf(field)}
          type="checkbox"
          value="true"
          checked={field.value === 'true'}
        />
        <span>{field.label}</span>
      </label>
      <FieldError {...field} />
    </div>
  );
}
