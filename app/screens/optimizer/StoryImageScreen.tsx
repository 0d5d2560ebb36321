import { useRef, useState } from 'react';
import type { View } from 'react-native';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Text } from '../../components/Text';
import { useLocalizer } from '../../context/LocalizerContext';
import { useServices } from '../../context/ServicesContext';
import { createYearPlan } from '../../domain/optimizer/yearPlan';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import type { ScreenProps } from '../../routes';
import { describeExchange, getBreakName } from './breakText';
import { StoryCanvas } from './components/story/StoryCanvas';
import { STORY_SIZE } from './components/story/storyLayout';
import { StoryPreview } from './components/story/StoryPreview';

export function StoryImageScreen({ route }: ScreenProps<'StoryImage'>) {
  const { opportunities, planYear } = route.params;
  const localizer = useLocalizer();
  const { imageCapture, fileSharer } = useServices();
  const canvasRef = useRef<View>(null);
  const [hasFailed, setHasFailed] = useState(false);
  const { t } = localizer;
  const plan = createYearPlan(opportunities);
  const heading =
    planYear === undefined
      ? opportunities.map((opportunity) => getBreakName(localizer, opportunity)).join(', ')
      : t('story.planHeading', { year: planYear });

  const [shareImage, isSharing] = useExclusiveAction(async () => {
    if (!canvasRef.current) return;
    setHasFailed(false);
    try {
      const uri = await imageCapture.captureView(canvasRef.current, STORY_SIZE);
      const fileName = t('story.fileName', { date: planYear ?? opportunities[0]?.start ?? '' });
      await fileSharer.shareFile({ uri, fileName, mimeType: 'image/png' });
    } catch {
      setHasFailed(true);
    }
  });

  return (
    <Screen
      header={<ScreenHeader title={t('story.title')} />}
      footer={
        <Button
          label={t('story.share')}
          icon="share-outline"
          isLoading={isSharing}
          onPress={shareImage}
        />
      }
    >
      {hasFailed && (
        <Notice
          tone="error"
          message={t('story.failure')}
          action={{ label: t('common.retry'), onPress: shareImage }}
        />
      )}
      <StoryPreview
        label={t('story.preview', { summary: `${heading}, ${describeExchange(localizer, plan)}` })}
      >
        <StoryCanvas ref={canvasRef} heading={heading} plan={plan} />
      </StoryPreview>
      <Text variant="caption" color="muted" className="text-center">
        {t('story.privacy')}
      </Text>
    </Screen>
  );
}
