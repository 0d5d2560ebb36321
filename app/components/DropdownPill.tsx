import { useState } from 'react';
import { Icon } from './Icon';
import type { SelectionProps } from './option';
import { OptionSheet } from './OptionSheet';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A compact selector, such as the year in a header. */
export function DropdownPill<Value>(props: SelectionProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const selectedLabel =
    props.options.find(({ value }) => value === props.value)?.label ?? String(props.value);
  return (
    <>
      <Touchable
        aria-label={`${props.label}: ${selectedLabel}`}
        onPress={() => setIsOpen(true)}
        className="min-h-11 flex-row items-center gap-1 rounded-full bg-gray-tint px-3.5"
      >
        <Text weight="semibold">{selectedLabel}</Text>
        <Icon name="chevron-down" size={16} />
      </Touchable>
      <OptionSheet {...props} isOpen={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}
