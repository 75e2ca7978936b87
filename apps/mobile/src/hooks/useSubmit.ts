import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';
import { errorMessage } from '../lib/errorMessage';
import { useAttempt } from './useAttempt';

/** Submits a form that the server judges, and shows a refusal under the field that it is about. */
export function useSubmit<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  judgedField: FieldPath<Values>,
  send: (values: Output) => Promise<unknown>,
) {
  return useAttempt(
    () => form.handleSubmit(send)(),
    (error) => form.setError(judgedField, { message: errorMessage(error) }),
  );
}
