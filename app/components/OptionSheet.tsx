import type { SelectionProps } from './option';
import { RadioList, type RadioOption } from './RadioList';
import { Sheet, type SheetProps } from './Sheet';

type OptionSheetProps<Value> = SelectionProps<Value, RadioOption<Value>> &
  Pick<SheetProps, 'isOpen' | 'onClose'>;

/** A sheet that closes when the user selects an option. */
export function OptionSheet<Value>({
  isOpen,
  onClose,
  onChange,
  ...listProps
}: OptionSheetProps<Value>) {
  function handleChange(value: Value) {
    onClose();
    return onChange(value);
  }

  return (
    <Sheet isOpen={isOpen} title={listProps.label} onClose={onClose}>
      <RadioList {...listProps} onChange={handleChange} />
    </Sheet>
  );
}
