import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useForm } from 'react-hook-form';

/**
 * A form validated by a zod `schema`. `submitForm` calls `onSubmit` with the parsed values. If that
 * rejects, `submitError` holds the error's message and the typed values are kept.
 */
export function useSchemaForm({ schema, defaultValues, onSubmit }) {
  const form = useForm({ resolver: standardSchemaResolver(schema), defaultValues });
  const { isSubmitting, errors } = form.formState;

  const validateAndSubmit = form.handleSubmit(async (values) => {
    try {
      await onSubmit(values);
    } catch (error) {
      form.setError('root', { message: error.message });
    }
  });

  function submitForm() {
    if (!isSubmitting) validateAndSubmit();
  }

  return { ...form, submitForm, isSubmitting, submitError: errors.root?.message };
}
