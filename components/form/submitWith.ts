import type { FieldValues } from 'react-hook-form';
import { showRefusal } from './showRefusal';
import type { SchemaForm } from './useSchemaForm';

/** Forms that are being saved. A busy button ignores a second press, but Enter goes around it. */
const saving = new WeakSet<object>();

/** A submit handler: checks the form, saves its clean values, and shows why if that fails. */
export function submitWith<Typed extends FieldValues, Clean>(
  form: SchemaForm<Typed, Clean>,
  save: (input: Clean) => Promise<void> | void,
): () => void {
  const submit = form.handleSubmit(async (input) => {
    try {
      await save(input);
    } catch (error) {
      showRefusal(form, error);
    }
  });
  return () => {
    if (saving.has(form.control)) return;
    saving.add(form.control);
    void submit().finally(() => saving.delete(form.control));
  };
}
