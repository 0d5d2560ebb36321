import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Footnote } from '../../components/Footnote';
import { bindField } from '../../components/form/bindField';
import { TextField } from '../../components/form/TextField';
import { useDiscardGuard } from '../../components/form/useDiscardGuard';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SwitchRow } from '../../components/SwitchRow';
import { Text } from '../../components/Text';
import { ValueRow } from '../../components/ValueRow';
import { useLocalizer } from '../../context/LocalizerContext';
import { useUpdateUserData } from '../../context/StoreContext';
import { useToday } from '../../context/TodayContext';
import {
  applyReportedBalance,
  getUncorrectedDays,
  REPORTED_DAYS_RANGE,
} from '../../domain/leave/balanceCorrection';
import type { LeaveBalance } from '../../domain/leave/leaveBalance';
import {
  type LeaveTracking,
  removeCorrection,
  setCorrection,
} from '../../domain/leave/leaveTracking';
import type { UserData } from '../../domain/userData';
import { useLeaveBalance } from '../../hooks/useLeaveBalance';
import { useToast } from '../../hooks/useToast';
import { createNumberSchema } from '../../i18n/fieldSchemas';
import type { Localizer } from '../../i18n/localizer';
import { HireDatePrompt } from './components/HireDatePrompt';

function createCorrectionSchema(localizer: Localizer) {
  return z.object({
    days: createNumberSchema(localizer, REPORTED_DAYS_RANGE),
    isNegative: z.boolean(),
    excludesPlanned: z.boolean(),
  });
}

function CorrectionForm({ balance }: { balance: LeaveBalance }) {
  const localizer = useLocalizer();
  const { t, formatNumber, formatSignedNumber } = localizer;
  const today = useToday();
  const updateUserData = useUpdateUserData();
  const showToast = useToast();
  const schema = useMemo(() => createCorrectionSchema(localizer), [localizer]);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { days: '', isNegative: false, excludesPlanned: false },
  });
  const { discardSheet, closeForm } = useDiscardGuard(formState.isDirty);
  const reportedBalance = schema.safeParse(useWatch({ control })).data;
  const result = reportedBalance ? applyReportedBalance(balance, reportedBalance) : balance;

  async function saveTracking(getTracking: (userData: UserData) => LeaveTracking, message: string) {
    const isSaved = await updateUserData((userData) => ({ leaveTracking: getTracking(userData) }));
    if (!isSaved) return;
    closeForm();
    showToast({ message });
  }

  const submitForm = handleSubmit((values) => {
    const { correctionDays } = applyReportedBalance(balance, values);
    return saveTracking(
      ({ leaveTracking }) => setCorrection(leaveTracking, correctionDays, today),
      t('leave.correction.saved'),
    );
  });

  return (
    <Screen
      header={<ScreenHeader title={t('leave.correction.title')} />}
      footer={<Button label={t('common.save')} onPress={submitForm} />}
    >
      <Card className="gap-3 pb-1">
        <Text color="muted">{t('leave.correction.intro')}</Text>
        <Controller
          control={control}
          name="days"
          render={(controller) => (
            <TextField
              {...bindField(controller)}
              label={t('leave.correction.reportedDays')}
              inputMode="decimal"
              size="large"
              suffix={t('leave.dayUnit', { count: reportedBalance?.days ?? 0 })}
            />
          )}
        />
        <View>
          {balance.plannedDays > 0 && (
            <Controller
              control={control}
              name="excludesPlanned"
              render={({ field: { value, onChange } }) => (
                <SwitchRow
                  title={t('leave.correction.excludesPlanned')}
                  subtitle={t('leave.correction.excludesPlannedHint', {
                    count: balance.plannedDays,
                  })}
                  value={value}
                  onChange={onChange}
                />
              )}
            />
          )}
          <Controller
            control={control}
            name="isNegative"
            render={({ field: { value, onChange } }) => (
              <SwitchRow
                title={t('leave.correction.isNegative')}
                subtitle={t('leave.correction.isNegativeHint')}
                value={value}
                onChange={onChange}
              />
            )}
          />
        </View>
      </Card>
      <RowGroup>
        <ValueRow
          label={t('leave.correction.calculated')}
          value={formatNumber(getUncorrectedDays(balance))}
        />
        <ValueRow
          label={t('leave.balance.correction')}
          value={formatSignedNumber(result.correctionDays)}
        />
        <ValueRow
          label={t('leave.balance.remaining')}
          value={t('common.dayCount', { count: result.remainingDays })}
          isTotal
        />
      </RowGroup>
      <Footnote>{t('leave.correction.footnote')}</Footnote>
      {balance.isCorrected && (
        <Button
          label={t('leave.correction.remove')}
          variant="plainDestructive"
          onPress={() =>
            saveTracking(
              (userData) => removeCorrection(userData, today),
              t('leave.correction.removed'),
            )
          }
        />
      )}
      {discardSheet}
    </Screen>
  );
}

export function BalanceCorrectionScreen() {
  const { t } = useLocalizer();
  const balance = useLeaveBalance();
  if (balance) return <CorrectionForm balance={balance} />;
  return (
    <Screen header={<ScreenHeader title={t('leave.correction.title')} />}>
      <HireDatePrompt />
    </Screen>
  );
}
