import { Pressable, type PressableProps } from 'react-native';
import { useServices } from '../context/ServicesContext';
import { useExclusiveAction } from '../hooks/useExclusiveAction';

export interface TouchableProps extends Omit<PressableProps, 'onPress'> {
  /** While a returned promise is pending, further presses are ignored. */
  onPress(): unknown;
  hasHaptic?: boolean;
}

/** The base of every control: a button role, a pressed state and a double-tap guard. */
export function Touchable({ onPress, hasHaptic, className = '', ...props }: TouchableProps) {
  const { system } = useServices();
  const [handlePress] = useExclusiveAction(() => {
    if (hasHaptic) system.triggerHaptic();
    return onPress();
  });
  return (
    <Pressable
      role="button"
      className={`active:opacity-60 ${className}`}
      onPress={handlePress}
      {...props}
    />
  );
}
