import { Button } from '../../../components/Button';
import { Footnote } from '../../../components/Footnote';
import { Notice } from '../../../components/Notice';
import { Sheet, type SheetProps } from '../../../components/Sheet';
import { useLocalizer } from '../../../context/LocalizerContext';
import { describeRefusal, type ImportRefusal } from '../importRefusal';

interface ImportRefusalSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose'> {
  refusal: ImportRefusal;
  onChooseAnother(): unknown;
}

export function ImportRefusalSheet({
  refusal,
  onChooseAnother,
  ...sheetProps
}: ImportRefusalSheetProps) {
  const { t } = useLocalizer();
  return (
    <Sheet {...sheetProps} title={t('backup.refusal.title')}>
      <Notice tone="error" message={describeRefusal(refusal, t)} />
      <Footnote icon="shield-checkmark-outline">{t('backup.refusal.unchanged')}</Footnote>
      <Button
        label={t('backup.refusal.chooseAnother')}
        icon="folder-open-outline"
        className="mt-2"
        onPress={onChooseAnother}
      />
    </Sheet>
  );
}
