import { Controller } from 'react-hook-form';
import { View } from 'react-native';
import { Card } from '../../../components/Card';
import { ChipGroup } from '../../../components/ChipGroup';
import { bindField } from '../../../components/form/bindField';
import { TextField } from '../../../components/form/TextField';
import { Text } from '../../../components/Text';
import { useLocalizer } from '../../../context/LocalizerContext';
import { useToday } from '../../../context/TodayContext';
import { listSelectableStatuses } from '../../../domain/leave/leaveDraft';
import type { LeaveForm } from './useLeaveForm';

export function StatusAndNoteFields({ form: { control, setValue, draft } }: { form: LeaveForm }) {
  const { t } = useLocalizer();
  const today = useToday();
  return (
    <Card className="gap-2">
      <View className="gap-0.5">
        <Text variant="footnote" weight="medium" color="muted">
          {t('leave.form.status')}
        </Text>
        <ChipGroup
          layout="wrap"
          label={t('leave.form.status')}
          options={listSelectableStatuses(draft, today).map((value) => ({
            value,
            label: t(`leave.statuses.${value}`),
          }))}
          value={draft.status}
          onChange={(status) => setValue('status', status, { shouldDirty: true })}
        />
      </View>
      <Controller
        control={control}
        name="note"
        render={(controller) => (
          <TextField {...bindField(controller)} label={t('leave.form.note')} isOptional multiline />
        )}
      />
    </Card>
  );
}
