import type { ControllerFieldState, RefCallBack } from 'react-hook-form';

interface ControllerState<Value> {
  field: { value: Value; onChange(value: Value): void; onBlur(): void; ref: RefCallBack };
  fieldState: ControllerFieldState;
}

/** Maps the argument of a react-hook-form `Controller`'s `render` to the props of a field. */
export function bindField<Value>({ field, fieldState }: ControllerState<Value>) {
  return {
    value: field.value,
    onChange: field.onChange,
    onBlur: field.onBlur,
    inputRef: field.ref,
    error: fieldState.error?.message,
  };
}
