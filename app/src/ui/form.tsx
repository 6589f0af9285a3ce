import { ApiError } from '@golf/core';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import {
  useController,
  useForm,
  type Control,
  type DefaultValues,
  type FieldPath,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';
import { describeError } from '../api/errors';
import { TextField, type TextFieldProps } from './text-field';
import { openPaywallIfRequired } from './toasts';

interface SchemaFormOptions<Input extends FieldValues, Output> {
  schema: z.ZodType<Output, Input>;
  defaultValues: DefaultValues<Input>;
  onSubmit(values: Output): unknown;
}

export interface SchemaForm<Input extends FieldValues, Output> extends UseFormReturn<Input, unknown, Output> {
  submitForm(): void;
  isSubmitting: boolean;
  /** A failure that belongs to no single field. Show it in a `Banner`. */
  formError: string | undefined;
}

/** A form validated by `schema`. An `ApiError` thrown by `onSubmit` appears beside the field that it names. */
export function useSchemaForm<Input extends FieldValues, Output>({
  schema,
  defaultValues,
  onSubmit,
}: SchemaFormOptions<Input, Output>): SchemaForm<Input, Output> {
  const form = useForm<Input, unknown, Output>({ resolver: zodResolver(schema), defaultValues });
  const submitValues = async (values: Output): Promise<void> => {
    try {
      await onSubmit(values);
    } catch (error) {
      const field = error instanceof ApiError ? error.field : undefined;
      const isKnownField = field !== undefined && field in form.getValues();
      form.setError(isKnownField ? (field as FieldPath<Input>) : 'root', { message: describeError(error) });
      openPaywallIfRequired(error);
    }
  };
  return {
    ...form,
    submitForm: () => void form.handleSubmit(submitValues)(),
    isSubmitting: form.formState.isSubmitting,
    formError: form.formState.errors.root?.message,
  };
}

export interface FormFieldProps<Input extends FieldValues, Output> extends Omit<
  TextFieldProps,
  'value' | 'onChangeText' | 'error'
> {
  control: Control<Input, unknown, Output>;
  name: FieldPath<Input>;
}

export function FormField<Input extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: FormFieldProps<Input, Output>): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...fieldProps}
    />
  );
}
