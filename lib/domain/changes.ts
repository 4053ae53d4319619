/**
 * Returns the entries of `values` that differ from `original`, the record that an edit form opened
 * with. Sending the others would undo what another user saved since that record was fetched.
 */
export function pickChangedFields<Values extends object>(
  values: Values,
  original: Partial<Record<keyof Values, unknown>>,
): Partial<Values> {
  const changedEntries = Object.entries(values).filter(
    ([name, value]) => value !== original[name as keyof Values],
  );
  return Object.fromEntries(changedEntries) as Partial<Values>;
}
