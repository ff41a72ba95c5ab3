import { valibotResolver } from '@hookform/resolvers/valibot';
import { dequal } from 'dequal/lite';
import { useEffect, useLayoutEffect } from 'react';
import {
  type DefaultValues,
  type FieldValues,
  useForm,
  type UseFormReturn,
} from 'react-hook-form';
import * as v from 'valibot';

/**
 * A form over one small part of a list, so that a keystroke costs the same however long the
 * list is. It follows `values`, which must keep their identity while they are unchanged.
 */
export function useDraftForm<Values extends FieldValues>(
  schema: v.GenericSchema<Values, FieldValues>,
  values: Values,
): UseFormReturn<Values, unknown, FieldValues> {
  const form = useForm({
    defaultValues: values as DefaultValues<Values>,
    resolver: valibotResolver(schema),
    mode: 'onChange',
  });
  const { getValues, reset, trigger } = form;

  // Before the next keystroke can come, or it would be overwritten by the last one's values.
  useLayoutEffect(() => {
    if (!dequal(getValues(), values)) reset(values, { keepFieldsRef: true });
  }, [getValues, reset, values]);

  // Not only typing can be wrong: so can a reading, or a draft from an earlier visit.
  useEffect(() => {
    if (!v.safeParse(schema, values).success) trigger();
  }, [schema, trigger, values]);
  return form;
}
