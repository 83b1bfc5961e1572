import { useFormik } from 'formik';
import * as v from 'valibot';
import { placeEntries } from '../domain/schemas';
import type { PlaceInput } from '../domain/types';
import { getFormErrors } from '../utils/formErrors';
import { useSingleFlight } from './useSingleFlight';

const placeSchema = v.object(placeEntries);

export interface PlaceFormValues extends PlaceInput {
  address: string;
  locality: string;
}

export type PlaceForm = ReturnType<typeof usePlaceForm>;

export function toPlaceFormValues(place: Partial<PlaceInput>): PlaceFormValues {
  return {
    name: place.name ?? '',
    address: place.address ?? '',
    locality: place.locality ?? '',
    latitude: place.latitude ?? null,
    longitude: place.longitude ?? null,
  };
}

/** `onSubmit` receives the cleaned, valid place, and reports its own failures. */
export function usePlaceForm(
  initialPlace: Partial<PlaceInput>,
  onSubmit: (place: PlaceInput) => Promise<unknown>,
) {
  return useFormik<PlaceFormValues>({
    initialValues: toPlaceFormValues(initialPlace),
    validate: values => getFormErrors(placeSchema, values),
    onSubmit: useSingleFlight(values => onSubmit(v.parse(placeSchema, values))),
  });
}
