import { type PropsWithChildren, useEffect, useEffectEvent, useState } from 'react';
import { View } from 'react-native';
import { IconButton } from '../../../components/IconButton';
import { useLocalizer } from '../../../context/LocalizerContext';
import { useServices } from '../../../context/ServicesContext';

const REPEAT_INTERVAL_MS = 80;

type Direction = 1 | -1;

interface StepperProps extends PropsWithChildren {
  /** Names the two buttons for screen readers. */
  label: string;
  value: number;
  minimum: number;
  maximum: number;
  step: number;
  onChange(value: number): void;
}

/** Minus and plus buttons around `children`, which show `value`. A held button repeats. */
export function Stepper({
  label,
  value,
  minimum,
  maximum,
  step,
  onChange,
  children,
}: StepperProps) {
  const { t } = useLocalizer();
  const { system } = useServices();
  const [heldDirection, setHeldDirection] = useState<Direction | null>(null);

  function canStep(direction: Direction) {
    return direction === 1 ? value < maximum : value > minimum;
  }

  function applyStep(direction: Direction) {
    // A button that is disabled at the limit may not report its release.
    if (!canStep(direction)) return setHeldDirection(null);
    system.triggerHaptic();
    onChange(value + direction * step);
  }

  const repeatStep = useEffectEvent(applyStep);

  useEffect(() => {
    if (heldDirection === null) return;
    const timer = setInterval(() => repeatStep(heldDirection), REPEAT_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [heldDirection]);

  function renderButton(direction: Direction) {
    return (
      <IconButton
        icon={direction === 1 ? 'add' : 'remove'}
        label={t(direction === 1 ? 'common.increase' : 'common.decrease', { label })}
        variant="tinted"
        isDisabled={!canStep(direction)}
        onPress={() => applyStep(direction)}
        onLongPress={() => setHeldDirection(direction)}
        onPressOut={() => setHeldDirection(null)}
      />
    );
  }

  return (
    <View className="flex-row items-center gap-1">
      {renderButton(-1)}
      {children}
      {renderButton(1)}
    </View>
  );
}
