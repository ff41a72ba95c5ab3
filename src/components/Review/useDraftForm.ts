import { valibotResolver } from '@hookform/resolvers/valibot';
import { useEffect } from 'react';
import { type FieldValues, useForm, type UseFormReturn } from 'react-hook-form';
import type { GenericSchema } from 'valibot';

/**
 * A form over one small part of a list, so that a keystroke costs the same however long the
 * list is. It follows `values`, which must keep their identity while they are unchanged.
 */
export function useDraftForm<Values extends FieldValues>(
  schema: GenericSchema<Values, FieldValues>,
  values: Values,
): UseFormReturn<Values, unknown, FieldValues> {
  const form = useForm({
    values,
    resolver: valibotResolver(schema),
    resetOptions: { keepErrors: true, keepFieldsRef: true },
  });
  const { trigger } = form;
  // Not only on typing: a reading, a recount or a restored draft can be invalid too.
  useEffect(() => void trigger(), [trigger, values]);
  return form;
}
