import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useEffectEvent, useState } from 'react';
import {
  type DefaultValues,
  type FieldValues,
  type Path,
  type PathValue,
  useForm,
  type UseFormReturn,
} from 'react-hook-form';
import type * as z from 'zod';
import { RefusalError } from '../services/api/errors';
import { type Action, useAction } from './useAction';
import { useWording } from './useWording';

/** What every input in `components/inputs` takes. */
export interface Binding<Value> {
  value: Value;
  onChange: (value: Value) => void;
  error?: string;
  attempt?: number;
}

export interface SchemaForm<Typed extends FieldValues, Valid> {
  form: UseFormReturn<Typed, unknown, Valid>;
  bind: <Name extends Path<Typed>>(
    name: Name,
  ) => Binding<PathValue<Typed, Name>>;
  submit: Action;
  /** Leaving now could lose something, as a save that is under way may yet fail. */
  unsaved: boolean;
}

/**
 * A form checked by one of the contract's schemas. The server's faults land at their fields too.
 * `onSaved` is the place to leave the screen: it runs once nothing is `unsaved`, and only if the form is still there.
 */
export function useSchemaForm<Typed extends FieldValues, Valid>(
  schema: z.ZodType<Valid, Typed>,
  initial: NoInfer<DefaultValues<Typed>>,
  save: (values: Valid) => Promise<unknown>,
  onSaved?: () => void,
): SchemaForm<Typed, Valid> {
  const wording = useWording();
  const form = useForm<Typed, unknown, Valid>({
    resolver: zodResolver(schema),
    defaultValues: initial,
  });
  const { formState } = form;
  const { isDirty, isSubmitted, submitCount } = formState;

  const [saves, setSaves] = useState(0);
  const saved = useEffectEvent(() => onSaved?.());
  useEffect(() => {
    if (saves > 0) {
      saved();
    }
  }, [saves]);

  const submit = useAction(() =>
    form.handleSubmit(async values => {
      try {
        await save(values);
        form.reset(form.getValues());
        setSaves(count => count + 1);
      } catch (error) {
        const fields = error instanceof RefusalError && error.refusal.fields;
        for (const [name, message] of Object.entries(fields || {})) {
          form.setError(name as Path<Typed>, { message });
        }
        throw error;
      }
    })(),
  );

  return {
    form,
    submit,
    unsaved: isDirty,
    bind: name => ({
      value: form.watch(name),
      attempt: submitCount,
      onChange: value =>
        form.setValue(name, value, {
          shouldDirty: true,
          shouldValidate: isSubmitted,
        }),
      error: wording.fault(form.getFieldState(name, formState).error?.message),
    }),
  };
}
