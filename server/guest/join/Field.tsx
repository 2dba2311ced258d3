import type { ComponentChildren, InputHTMLAttributes, VNode } from 'preact';
import { Icon } from '../page/Icon';

export interface FieldState {
  name: string;
  value: string;
  error?: string;
  focused: boolean;
}

interface FieldProps extends FieldState {
  label: string;
  hint?: string;
  input: InputHTMLAttributes<HTMLInputElement>;
  before?: ComponentChildren;
  after?: ComponentChildren;
}

export function Field({
  name,
  value,
  error,
  focused,
  label,
  hint,
  input,
  before,
  after,
}: FieldProps): VNode {
  const describedBy = [error && `${name}-error`, hint && `${name}-hint`].filter(Boolean).join(' ');
  return (
    <div class="field">
      <label for={name}>{label}</label>
      <div class="control">
        {before}
        <input
          {...input}
          id={name}
          name={name}
          value={value}
          autofocus={focused}
          aria-invalid={Boolean(error)}
          aria-describedby={describedBy || undefined}
        />
        {after}
      </div>
      {error && (
        <p class="error" id={`${name}-error`}>
          <Icon name="warning" />
          {error}
        </p>
      )}
      {hint && (
        <p class="caption" id={`${name}-hint`}>
          {hint}
        </p>
      )}
    </div>
  );
}
