import { yupResolver } from '@hookform/resolvers/yup';
import { useEffect } from 'react';
import { useForm, useWatch } from 'react-hook-form';

/**
 * Returns a react-hook-form `form` and its current `values`. Displayed errors
 * are checked again when any value or the memoized yup `context` changes,
 * because the correction may be in another field or another record.
 */
export function useValidatedForm({ schema, defaultValues, context }) {
  const form = useForm({
    resolver: yupResolver(schema, undefined, { raw: true }),
    defaultValues,
    context,
  });
  const values = useWatch({ control: form.control });
  const { trigger } = form;
  const invalidFieldList = Object.keys(form.formState.errors).join();

  useEffect(() => {
    if (invalidFieldList !== '') {
      trigger(invalidFieldList.split(','));
    }
  }, [context, invalidFieldList, trigger, values]);

  return { form, values };
}
