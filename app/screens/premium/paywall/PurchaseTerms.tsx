import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useLocalizer } from '../../../context/LocalizerContext';
import { useOpenStoreLink } from './useOpenStoreLink';

function TermsLink({ label, onPress }: { label: string; onPress(): void }) {
  return (
    <Touchable onPress={onPress} className="min-h-11 justify-center px-3">
      <Text variant="footnote" weight="semibold" color="blue-strong">
        {label}
      </Text>
    </Touchable>
  );
}

export function PurchaseTerms() {
  const { t } = useLocalizer();
  const navigation = useNavigation();
  const openStoreLink = useOpenStoreLink();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <View className="gap-2">
      <Text variant="caption" color="gray-strong" className="px-1 text-center">
        {t('premium.alwaysFree')} {t('premium.renewalTerms')}
      </Text>
      <View className="-my-2 flex-row flex-wrap justify-center">
        <TermsLink label={t('premium.terms.title')} onPress={() => setIsSheetOpen(true)} />
        <TermsLink label={t('premium.privacy')} onPress={() => navigation.navigate('Privacy')} />
      </View>
      <Sheet
        isOpen={isSheetOpen}
        title={t('premium.terms.title')}
        onClose={() => setIsSheetOpen(false)}
      >
        <Text>{t('premium.terms.access')}</Text>
        <Text>{t('premium.terms.payment')}</Text>
        <Text>{t('premium.terms.disclaimer')}</Text>
        <Button
          label={t('premium.terms.openStoreTerms')}
          variant="secondary"
          icon="open-outline"
          onPress={() => openStoreLink('terms')}
        />
      </Sheet>
    </View>
  );
}
