import { valibotResolver } from '@hookform/resolvers/valibot';
import {
  type DefaultValues,
  type FieldValues,
  type Path,
  useForm,
  type UseFormReturn,
} from 'react-hook-form';
import type { GenericSchema } from 'valibot';

import { codeOf } from '../../services/requestError';

type Options<Values extends FieldValues> = {
  schema: GenericSchema<Values>;
  initial: DefaultValues<Values>;
  /** The field that each of the server's refusals is about. */
  refusals?: Record<string, Path<Values>>;
  send: (values: Values) => Promise<void>;
};

export type AccountForm<Values extends FieldValues> = UseFormReturn<Values> & {
  submit: () => void;
};

export function useAccountForm<Values extends FieldValues>({
  schema,
  initial,
  refusals,
  send,
}: Options<Values>): AccountForm<Values> {
  const form = useForm<Values>({
    resolver: valibotResolver(schema),
    defaultValues: initial,
  });
  const { isSubmitting } = form.formState;

  function showFailure(error: unknown): void {
    const message = codeOf(error) ?? 'unreachable';
    form.setError(
      refusals?.[message] ?? 'root',
      { message },
      { shouldFocus: true },
    );
  }

  const submit = form.handleSubmit(values => send(values).catch(showFailure));
  return { ...form, submit: () => isSubmitting || submit() };
}
