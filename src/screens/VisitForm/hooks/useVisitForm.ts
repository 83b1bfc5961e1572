import { useFormik } from 'formik';
import { useState } from 'react';
import * as v from 'valibot';
import type { CalendarDate, VisitInput } from '../../../domain/types';
import {
  createVisitSchema,
  type VisitFormValues,
} from '../../../domain/visitForm';
import { useSingleFlight } from '../../../hooks/useSingleFlight';
import { getFormErrors } from '../../../utils/formErrors';

interface VisitFormOptions {
  initialValues: VisitFormValues;
  /** The date of the visit being edited, or null for a new visit. */
  savedDate: CalendarDate | null;
  /** A rejection is shown in the form, which keeps its content. */
  onSave: (input: VisitInput) => Promise<void>;
}

export type VisitFormState = ReturnType<typeof useVisitForm>;

export function useVisitForm({
  initialValues,
  savedDate,
  onSave,
}: VisitFormOptions) {
  const [schema] = useState(() => createVisitSchema(savedDate));
  // A resumed draft can hold invalid values.
  const [initialErrors] = useState(() => getFormErrors(schema, initialValues));
  const [hasSaveFailed, setHasSaveFailed] = useState(false);

  const form = useFormik<VisitFormValues>({
    initialValues,
    initialErrors,
    validate: values => getFormErrors(schema, values),
    onSubmit: useSingleFlight(async values => {
      setHasSaveFailed(false);
      await onSave(v.parse(schema, values)).catch(() => setHasSaveFailed(true));
    }),
  });

  return { ...form, hasSaveFailed };
}
