import { useController } from 'react-hook-form';
import { z } from 'zod';
import { Card } from '../../../components/Card';
import { AmountField } from '../../../components/form/AmountField';
import { bindField } from '../../../components/form/bindField';
import { useLocalizer } from '../../../context/LocalizerContext';
import { useUserData } from '../../../context/StoreContext';
import { useToday } from '../../../context/TodayContext';
import { LIMITS } from '../../../domain/limits';
import { findMinimumWage } from '../../../domain/payroll/minimumWage';
import { getCurrentSalaryDate, setCurrentSalary } from '../../../domain/salary/currentSalary';
import { calculateMinimumWageMultiple } from '../../../domain/salary/minimumWageHistory';
import { findSalaryInEffect } from '../../../domain/salary/salaryEntry';
import { allowBlank, createAmountSchema, parseField } from '../../../i18n/fieldSchemas';
import { PreviewCard } from '../components/PreviewCard';
import type { Editor, EditorContext } from './editor';

interface SalaryValues {
  netSalary: string;
}

function MinimumWagePreview({ amountText }: { amountText: string }) {
  const localizer = useLocalizer();
  const { t, formatMoney, formatNumber } = localizer;
  const today = useToday();
  const minimumWage = findMinimumWage(today);
  const netKurus = parseField(createAmountSchema(localizer), amountText).value;
  const multiple = netKurus && calculateMinimumWageMultiple(netKurus, today);
  if (!minimumWage || !multiple) return null;
  return (
    <PreviewCard
      label={t('settings.salary.minimumWageLabel')}
      value={formatNumber(multiple)}
      unit={t('settings.salary.minimumWageUnit')}
      detail={t('settings.salary.minimumWage', { amount: formatMoney(minimumWage.netKurus) })}
    />
  );
}

function SalaryFields() {
  const { t, formatDate } = useLocalizer();
  const entries = useUserData((userData) => userData.salaryEntries);
  const effectiveDate = getCurrentSalaryDate(entries, useToday());
  const state = useController<SalaryValues>({ name: 'netSalary' });
  return (
    <>
      <Card>
        <AmountField
          {...bindField(state)}
          size="large"
          label={t('settings.salary.label')}
          hint={t('settings.salary.hint', { date: formatDate(effectiveDate) })}
        />
      </Card>
      <MinimumWagePreview amountText={state.field.value} />
    </>
  );
}

function createEntries(netKurus: number, { userData, today, recordId }: EditorContext) {
  return setCurrentSalary(userData.salaryEntries, { id: recordId, netKurus, today });
}

export const salaryEditor: Editor<SalaryValues, { netSalary: number | null }> = {
  Fields: SalaryFields,
  validationMode: 'onSubmit',
  getValues: ({ userData, today, localizer }) => ({
    netSalary: localizer.formatAmountInput(
      findSalaryInEffect(userData.salaryEntries, today)?.netKurus ?? null,
    ),
  }),
  createSchema(context) {
    const { userData, today, localizer } = context;
    const amountSchema = createAmountSchema(localizer).refine(
      (netKurus) => createEntries(netKurus, context).length <= LIMITS.salaryEntryCount,
      localizer.t('settings.salary.limitReached', { count: LIMITS.salaryEntryCount }),
    );
    // A blank field cannot remove a salary: that would bring an older entry back into effect.
    const hasSalary = findSalaryInEffect(userData.salaryEntries, today) !== null;
    return z.object({ netSalary: hasSalary ? amountSchema : allowBlank(amountSchema) });
  },
  applyValues: ({ netSalary }, context) =>
    netSalary === null ? {} : { salaryEntries: createEntries(netSalary, context) },
};
