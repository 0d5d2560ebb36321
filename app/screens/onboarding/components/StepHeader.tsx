import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { HeaderBar } from '../../../components/ScreenHeader';
import { useLocalizer } from '../../../context/LocalizerContext';

interface StepHeaderProps {
  stepIndex: number;
  stepCount: number;
  onBack(): void;
  onSkip(): unknown;
}

export function StepHeader({ stepIndex, stepCount, onBack, onSkip }: StepHeaderProps) {
  const { t } = useLocalizer();
  return (
    <HeaderBar>
      <IconButton icon="arrow-back" label={t('common.back')} onPress={onBack} />
      <View
        accessible
        role="progressbar"
        aria-label={t('onboarding.progress', { step: stepIndex + 1, total: stepCount })}
        aria-valuemin={0}
        aria-valuemax={stepCount}
        aria-valuenow={stepIndex + 1}
        className="flex-1 flex-row gap-1.5 px-3"
      >
        {Array.from({ length: stepCount }, (_, index) => (
          <View
            key={index}
            className={`h-1.5 flex-1 rounded-full ${index <= stepIndex ? 'bg-primary' : 'bg-gray-soft'}`}
          />
        ))}
      </View>
      <Button
        label={t('onboarding.skip')}
        variant="plain"
        size="small"
        className="-mr-2"
        onPress={onSkip}
      />
    </HeaderBar>
  );
}
