import { View } from 'react-native';
import { Button } from '../../../../components/Button';
import { Icon } from '../../../../components/Icon';
import { Text } from '../../../../components/Text';
import { useLocalizer } from '../../../../context/LocalizerContext';
import type { Opportunity } from '../../../../domain/optimizer/opportunity';
import { useOpportunityRecords } from '../../../../hooks/useOpportunityRecords';
import { useOpenMyLeave } from '../../hooks/useOpenMyLeave';

export function AddToLeaveFooter({ opportunities }: { opportunities: readonly Opportunity[] }) {
  const { t } = useLocalizer();
  const { isAdded, addToMyLeave } = useOpportunityRecords(opportunities);
  const openMyLeave = useOpenMyLeave();
  if (!isAdded)
    return <Button label={t('optimizer.detail.add')} icon="add" onPress={addToMyLeave} />;
  return (
    <View className="min-h-[52px] flex-row items-center gap-2">
      <Icon name="checkmark-circle" size={24} color="green" />
      <Text weight="semibold" color="green-strong" className="flex-1">
        {t('optimizer.detail.added')}
      </Text>
      <Button
        size="small"
        variant="secondary"
        className="shrink"
        label={t('optimizer.detail.openMyLeave')}
        onPress={openMyLeave}
      />
    </View>
  );
}
