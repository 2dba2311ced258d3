import { useImperativeHandle, useRef, useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import type { TextInput } from 'react-native';
import type { TextFieldProps } from '../ui/TextField';
import type { Editing } from './editing';
import { wordFieldError, type Binding } from './useBinding';

type Selection = Omit<Editing, 'text'>;
type Edit = (change: (editing: Editing) => Editing) => void;

/** Ties a multi-line input to a form's field, and lets buttons edit it at the cursor. */
export function useCursorBinding<Typed extends FieldValues, Clean>(
  binding: Binding<Typed, Clean>,
): [input: Partial<TextFieldProps>, edit: Edit] {
  const { field, fieldState } = useController(binding);
  const { value, onChange, ref } = field;
  const input = useRef<TextInput>(null);
  const selected = useRef<Selection>({ start: value.length, end: value.length });
  // Set only after a button's edit: a selection that is always controlled fights the keyboard.
  const [placed, setPlaced] = useState<Selection>();
  useImperativeHandle(ref, () => input.current);

  const edit: Edit = (change) => {
    const { text, ...selection } = change({ text: value, ...selected.current });
    input.current?.focus();
    onChange(text);
    selected.current = selection;
    setPlaced(selection);
  };

  return [
    {
      ref: input,
      multiline: true,
      value,
      selection: placed,
      error: wordFieldError(fieldState.error),
      onChangeText: (text) => {
        setPlaced(undefined);
        onChange(text);
      },
      onSelectionChange: ({ nativeEvent }) => {
        selected.current = nativeEvent.selection;
        setPlaced(undefined);
      },
    },
    edit,
  ];
}
