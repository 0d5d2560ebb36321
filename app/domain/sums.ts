export function sumValues(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

export function sumField<Field extends string>(
  items: readonly Record<Field, number>[],
  field: Field,
): number {
  return sumValues(items.map((item) => item[field]));
}
