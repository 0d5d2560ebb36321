export interface Option<Value> {
  value: Value;
  label: string;
}

/** The props of a control that selects one of `options`. */
export interface SelectionProps<Value, Item extends Option<Value> = Option<Value>> {
  /** Names the control for screen readers. */
  label: string;
  options: readonly Item[];
  value: Value;
  onChange(value: NoInfer<Value>): unknown;
}
