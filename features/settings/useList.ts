import {
  useController,
  type FieldError,
  type FieldValues,
  type RefCallBack,
} from 'react-hook-form';
import { wordFieldError, type Binding } from '@/components/form/useBinding';

export type ItemErrors<Item> = Partial<Record<keyof Item, string>>;

interface List<Item> {
  items: Item[];
  /** About the list as a whole. */
  error?: string;
  errorsAt: (index: number) => ItemErrors<Item> | undefined;
  /** For the input that a refused save should lead to. */
  faultRefAt: (index: number) => RefCallBack | undefined;
  add: (item: Item) => void;
  change: (index: number, changes: Partial<Item>) => void;
  move: (from: number, to: number) => void;
  remove: (index: number) => void;
}

/** A short list that a form holds as one value, since its items are checked against each other. */
export function useList<Item, Typed extends FieldValues, Clean>(
  binding: Binding<Typed, Clean>,
): List<Item> {
  const { field, fieldState } = useController(binding);
  const { error } = fieldState;
  const items: Item[] = field.value;
  const without = (index: number): Item[] => items.filter((_, at) => at !== index);

  function errorsAt(index: number): ItemErrors<Item> | undefined {
    if (!Array.isArray(error) || !error[index]) return undefined;
    const worded = Object.entries<FieldError | FieldError[]>(error[index]).map(([key, found]) => [
      key,
      wordFieldError([found].flat().find(Boolean)),
    ]);
    return Object.fromEntries(worded);
  }

  return {
    items,
    error: wordFieldError(error),
    errorsAt,
    faultRefAt: (index) =>
      index === items.findIndex((_, at) => errorsAt(at)) ? field.ref : undefined,
    add: (item) => field.onChange([...items, item]),
    change: (index, changes) =>
      field.onChange(items.map((item, at) => (at === index ? { ...item, ...changes } : item))),
    move: (from, to) => {
      const others = without(from);
      field.onChange([...others.slice(0, to), items[from], ...others.slice(to)]);
    },
    remove: (index) => field.onChange(without(index)),
  };
}
