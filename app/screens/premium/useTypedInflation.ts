import { useCalculatorSchemas } from '../../hooks/useCalculatorSchemas';
import { type ParsedField, useParsedField } from '../../hooks/useParsedField';

export type TypedInflation = ParsedField<number>;

/** Holds the percent that the user types in place of a price index that is not bundled. */
export function useTypedInflation(): TypedInflation {
  return useParsedField(useCalculatorSchemas().percent);
}
