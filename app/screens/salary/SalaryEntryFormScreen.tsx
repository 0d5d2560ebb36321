import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo, useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { AmountField } from '../../components/form/AmountField';
import { bindField } from '../../components/form/bindField';
import { DateField } from '../../components/form/DateField';
import { useDiscardGuard } from '../../components/form/useDiscardGuard';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useLocalizer } from '../../context/LocalizerContext';
import { useServices } from '../../context/ServicesContext';
import { useUpdateUserData, useUserData } from '../../context/StoreContext';
import { useToday } from '../../context/TodayContext';
import { LIMITS } from '../../domain/limits';
import { removeRecord } from '../../domain/records';
import type { SalaryEntry } from '../../domain/salary/salaryEntry';
import { upsertSalaryEntry } from '../../domain/salary/salaryHistory';
import { useCurrentSalary } from '../../hooks/useCurrentSalary';
import { useToast } from '../../hooks/useToast';
import type { ScreenProps } from '../../routes';
import { getDateInMonth, toIsoMonth } from '../../utils/isoDate';
import { createSalaryEntryFormSchema } from './salaryEntryFormSchema';

export function SalaryEntryFormScreen({ route }: ScreenProps<'SalaryEntryForm'>) {
  const localizer = useLocalizer();
  const { t, formatAmountInput } = localizer;
  const { system } = useServices();
  const showToast = useToast();
  const updateUserData = useUpdateUserData();
  const entries = useUserData((userData) => userData.salaryEntries);
  const currentSalary = useCurrentSalary();
  const monthStart = getDateInMonth(toIsoMonth(useToday()), 1);

  // Kept in state, so that the form does not change while it closes after a save or a deletion.
  const [editedEntry] = useState(() => entries.find(({ id }) => id === route.params?.entryId));
  const [entryId] = useState(() => editedEntry?.id ?? system.createUuid());
  const takenDates = useMemo(
    () => removeRecord(entries, entryId).map(({ effectiveDate }) => effectiveDate),
    [entries, entryId],
  );
  const isAtLimit = takenDates.length >= LIMITS.salaryEntryCount;

  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(createSalaryEntryFormSchema(localizer, takenDates)),
    defaultValues: {
      netKurus: formatAmountInput(editedEntry?.netKurus ?? null),
      // Beside a current salary, a new entry can be a raise or an earlier salary, so it has no default.
      effectiveDate: editedEntry?.effectiveDate ?? (currentSalary ? null : monthStart),
      grossKurus: formatAmountInput(editedEntry?.grossKurus ?? null),
    },
  });
  const { discardSheet, closeForm } = useDiscardGuard(formState.isDirty);

  const storeEntry = (entry: SalaryEntry) =>
    updateUserData(({ salaryEntries }) => ({
      salaryEntries: upsertSalaryEntry(salaryEntries, entry),
    }));

  const saveEntry = handleSubmit(async (fields) => {
    if (!(await storeEntry({ id: entryId, ...fields }))) return;
    showToast({ message: t('salary.form.saved') });
    closeForm();
  });

  async function deleteEntry(entry: SalaryEntry) {
    const isDeleted = await updateUserData(({ salaryEntries }) => ({
      salaryEntries: removeRecord(salaryEntries, entry.id),
    }));
    if (!isDeleted) return;
    showToast({
      message: t('salary.form.deleted'),
      action: { label: t('common.undo'), onPress: () => storeEntry(entry) },
    });
    closeForm();
  }

  return (
    <Screen
      header={<ScreenHeader title={t(editedEntry ? 'salary.form.editTitle' : 'salary.add')} />}
      footer={<Button label={t('common.save')} isDisabled={isAtLimit} onPress={saveEntry} />}
    >
      {isAtLimit && (
        <Notice
          tone="warning"
          message={t('salary.form.limitReached', { count: LIMITS.salaryEntryCount })}
        />
      )}
      <Card className="gap-4">
        <Controller
          control={control}
          name="netKurus"
          render={(state) => (
            <AmountField {...bindField(state)} label={t('salary.netSalary')} size="large" />
          )}
        />
        <Controller
          control={control}
          name="effectiveDate"
          render={(state) => (
            <DateField
              {...bindField(state)}
              label={t('salary.form.effectiveDate')}
              hint={t('salary.form.effectiveDateHint')}
              initialDate={monthStart}
            />
          )}
        />
        <Controller
          control={control}
          name="grossKurus"
          render={(state) => (
            <AmountField {...bindField(state)} label={t('salary.form.grossSalary')} isOptional />
          )}
        />
      </Card>
      {editedEntry && (
        <Button
          label={t('salary.form.delete')}
          icon="trash-outline"
          variant="plainDestructive"
          onPress={() => deleteEntry(editedEntry)}
        />
      )}
      {discardSheet}
    </Screen>
  );
}
