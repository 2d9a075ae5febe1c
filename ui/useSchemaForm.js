import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useForm } from 'react-hook-form';

import { formatFieldError } from '../i18n/fieldErrors.js';
import { formatRefusal } from '../i18n/refusals.js';

/**
 * A form validated by a zod `schema`. `submitForm` calls `onSubmit` with the parsed values. If that
 * rejects, `submitError` holds the refusal's sentence and the typed values are kept. The form's
 * errors hold codes, which are translated at render.
 */
export function useSchemaForm({ schema, defaultValues, onSubmit }) {
  const form = useForm({ resolver: standardSchemaResolver(schema), defaultValues });
  const { isSubmitting, errors } = form.formState;

  const validateAndSubmit = form.handleSubmit(async (values) => {
    try {
      await onSubmit(values);
    } catch (error) {
      form.setError('root', { type: 'refusal', message: error.reason });
    }
  });

  function submitForm() {
    if (!isSubmitting) validateAndSubmit();
  }

  const formatRootError = errors.root?.type === 'refusal' ? formatRefusal : formatFieldError;
  const submitError = errors.root && formatRootError(errors.root.message);
  return { ...form, submitForm, isSubmitting, submitError };
}
