import { yupResolver } from '@hookform/resolvers/yup';
import type { SchemaContext } from '@turnlark/rules/schemas/parse';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type Resolver,
  type UseFormReturn,
} from 'react-hook-form';
import type { AnyObjectSchema, InferType } from 'yup';

export type SchemaForm<Typed extends FieldValues, Clean> = UseFormReturn<
  Typed,
  SchemaContext,
  Clean
>;

/** A form that holds what is typed, and submits what the server's own schema makes of it. */
export function useSchemaForm<Schema extends AnyObjectSchema, Typed extends FieldValues>(
  schema: Schema,
  initial: Typed,
  context?: SchemaContext,
): SchemaForm<Typed, InferType<Schema>> {
  return useForm({
    // yup's types describe only the clean value, though it reads numbers from text.
    resolver: yupResolver(schema) as unknown as Resolver<Typed, SchemaContext, InferType<Schema>>,
    defaultValues: initial as DefaultValues<Typed>,
    context,
  });
}
