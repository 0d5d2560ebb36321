import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo, useState } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { AmountField } from '../../components/form/AmountField';
import { bindField } from '../../components/form/bindField';
import { SelectField } from '../../components/form/SelectField';
import { TextField } from '../../components/form/TextField';
import { useDiscardGuard } from '../../components/form/useDiscardGuard';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useLocalizer } from '../../context/LocalizerContext';
import { useServices } from '../../context/ServicesContext';
import { useUserData } from '../../context/StoreContext';
import {
  createCardReminder,
  PAYMENT_KINDS,
  type PaymentKind,
} from '../../domain/payments/paymentReminder';
import type { ScreenProps } from '../../routes';
import { LastMonthField } from './components/LastMonthField';
import { NextNotificationPreview } from './components/NextNotificationPreview';
import { applyFormValues, createReminderFormSchema } from './reminderFormSchema';
import { useReminderActions } from './useReminderActions';

export function ReminderFormScreen({ route }: ScreenProps<'ReminderForm'>) {
  const localizer = useLocalizer();
  const { t, formatAmountInput } = localizer;
  const { system } = useServices();
  const { saveReminder } = useReminderActions();
  const storedReminder = useUserData((userData) =>
    userData.paymentReminders.find(({ id }) => id === route.params?.reminderId),
  );
  const [newReminder] = useState(() =>
    createCardReminder({ id: system.createUuid(), label: t('payments.kinds.card'), dueDay: 1 }),
  );
  const reminder = storedReminder ?? newReminder;

  const schema = useMemo(() => createReminderFormSchema(localizer), [localizer]);
  const { control, formState, getValues, setValue, handleSubmit } = useForm({
    resolver: zodResolver(schema),
    mode: 'onTouched',
    defaultValues: {
      kind: reminder.kind,
      label: reminder.label,
      amountKurus: formatAmountInput(reminder.amountKurus),
      dueDay: storedReminder ? String(storedReminder.dueDay) : '',
      offsetDays: String(reminder.offsetDays),
      lastMonth: reminder.lastMonth,
    },
  });
  const kind = useWatch({ control, name: 'kind' });
  const { discardSheet, closeForm } = useDiscardGuard(formState.isDirty);

  /** The label follows the kind until the user writes their own. */
  function changeKind(nextKind: PaymentKind) {
    if (getValues('label') === t(`payments.kinds.${kind}`))
      setValue('label', t(`payments.kinds.${nextKind}`), { shouldDirty: true });
    setValue('kind', nextKind, { shouldDirty: true });
  }

  const submitForm = handleSubmit(async (values) => {
    if (await saveReminder(applyFormValues(reminder, values))) closeForm();
  });

  return (
    <Screen
      header={
        <ScreenHeader title={t(`payments.form.${storedReminder ? 'editTitle' : 'newTitle'}`)} />
      }
      footer={<Button label={t('common.save')} onPress={submitForm} />}
    >
      <Card className="gap-4">
        <SelectField
          label={t('payments.form.kind')}
          options={PAYMENT_KINDS.map((value) => ({ value, label: t(`payments.kinds.${value}`) }))}
          value={kind}
          onChange={changeKind}
        />
        <Controller
          control={control}
          name="label"
          render={(controller) => (
            <TextField
              {...bindField(controller)}
              label={t('payments.form.label')}
              hint={t('payments.form.labelHint')}
              autoComplete="off"
            />
          )}
        />
        <Controller
          control={control}
          name="amountKurus"
          render={(controller) => (
            <AmountField {...bindField(controller)} label={t('payments.form.amount')} isOptional />
          )}
        />
        {kind === 'loan' && (
          <Controller
            control={control}
            name="lastMonth"
            render={({ field }) => <LastMonthField value={field.value} onChange={field.onChange} />}
          />
        )}
      </Card>
      <Card className="gap-4">
        <Controller
          control={control}
          name="dueDay"
          render={(controller) => (
            <TextField
              {...bindField(controller)}
              label={t('payments.form.dueDay')}
              hint={t('payments.form.dueDayHint')}
              inputMode="numeric"
            />
          )}
        />
        <Controller
          control={control}
          name="offsetDays"
          render={(controller) => (
            <TextField
              {...bindField(controller)}
              label={t('payments.form.offsetDays')}
              hint={t('payments.form.offsetDaysHint')}
              suffix={t('payments.form.offsetDaysSuffix')}
              inputMode="numeric"
            />
          )}
        />
        <NextNotificationPreview reminder={reminder} control={control} />
      </Card>
      {discardSheet}
    </Screen>
  );
}
