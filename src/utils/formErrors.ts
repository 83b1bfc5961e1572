import { setIn, type FormikErrors } from 'formik';
import * as v from 'valibot';

/** Returns the first message of each invalid field of `values`, in Formik's shape. */
export function getFormErrors<Values>(
  schema: v.GenericSchema,
  values: Values,
): FormikErrors<Values> {
  const { issues = [] } = v.safeParse(schema, values, { abortPipeEarly: true });
  return issues.reduce<FormikErrors<Values>>(
    (errors, issue) => setIn(errors, v.getDotPath(issue) ?? '', issue.message),
    {},
  );
}

/** A blank field shows its error only after a submit attempt; any other shows it at once. */
export function getVisibleError(
  error: string | undefined,
  text: string,
  submitCount: number,
): string | undefined {
  return submitCount > 0 || text.trim() !== '' ? error : undefined;
}
