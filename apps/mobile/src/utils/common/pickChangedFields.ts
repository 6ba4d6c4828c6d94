import { isEqual, pickBy } from 'es-toolkit';

/** An edit form sends only these, so that it undoes no change made elsewhere while it was open. */
export function pickChangedFields<Values extends Record<string, unknown>>(
  values: Values,
  initialValues: Values,
): Partial<Values> {
  return pickBy(values, (value, name) => !isEqual(value, initialValues[name]));
}
