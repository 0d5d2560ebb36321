import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { Button } from '../../components/Button';
import { Footnote } from '../../components/Footnote';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useLocalizer } from '../../context/LocalizerContext';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import { StepHeader } from './components/StepHeader';
import { Welcome } from './components/Welcome';
import { useOnboarding } from './useOnboarding';

export function OnboardingScreen() {
  const { t } = useLocalizer();
  const { step, stepIndex, stepCount, start, goBack, skipStep, submitStep } = useOnboarding();
  const title = step && t(`onboarding.steps.${step.name}.title`);
  useAndroidBack(step !== undefined, goBack);

  // The steps share one route, so a screen reader does not announce them by itself.
  useEffect(() => {
    if (title) AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  if (!step) return <Welcome onStart={start} />;
  const isLastStep = stepIndex === stepCount - 1;
  return (
    <Screen
      // Each step starts at the top.
      key={step.name}
      header={
        <StepHeader stepIndex={stepIndex} stepCount={stepCount} onBack={goBack} onSkip={skipStep} />
      }
      footer={
        <Button
          label={t(isLastStep ? 'onboarding.finish' : 'onboarding.next')}
          onPress={submitStep}
        />
      }
    >
      <View className="gap-1 px-1 py-1">
        <Text role="heading" variant="title">
          {title}
        </Text>
        <Text color="muted">{t(`onboarding.steps.${step.name}.description`)}</Text>
      </View>
      {step.form.fields}
      {isLastStep && <Footnote icon="settings-outline">{t('onboarding.editLater')}</Footnote>}
    </Screen>
  );
}
