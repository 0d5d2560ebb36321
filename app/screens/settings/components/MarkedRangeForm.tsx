import { zodResolver } from '@hookform/resolvers/zod';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { bindField } from '../../../components/form/bindField';
import { DateField } from '../../../components/form/DateField';
import { useDiscardGuard } from '../../../components/form/useDiscardGuard';
import { useLocalizer } from '../../../context/LocalizerContext';
import type { DateRange } from '../../../utils/isoDate';

interface MarkedRangeFormProps {
  findErrorMessage(range: DateRange): string | null;
  /** Resolves to whether `range` was saved. */
  onAdd(range: DateRange): Promise<boolean>;
}

const datesSchema = z.object({ start: z.string().nullable(), end: z.string().nullable() });

export function MarkedRangeForm({ findErrorMessage, onAdd }: MarkedRangeFormProps) {
  const { t } = useLocalizer();
  const rangeSchema = datesSchema.transform(({ start, end }, context) => {
    const range = start === null ? null : { start, end: end ?? start };
    const message = range
      ? findErrorMessage(range)
      : t('settings.markedDates.errors.startRequired');
    if (message !== null)
      context.addIssue({ code: 'custom', path: [start && end ? 'end' : 'start'], message });
    return range ?? z.NEVER;
  });
  const { control, formState, handleSubmit, reset } = useForm({
    resolver: zodResolver(rangeSchema),
    defaultValues: { start: null, end: null },
  });
  const start = useWatch({ control, name: 'start' });
  const { discardSheet } = useDiscardGuard(formState.isDirty);

  async function addRange(range: DateRange) {
    if (await onAdd(range)) reset();
  }

  return (
    <Card className="gap-3">
      <Controller
        control={control}
        name="start"
        rules={{ deps: 'end' }}
        render={(state) => (
          <DateField {...bindField(state)} label={t('settings.markedDates.start')} />
        )}
      />
      <Controller
        control={control}
        name="end"
        rules={{ deps: 'start' }}
        render={(state) => (
          <DateField
            {...bindField(state)}
            label={t('settings.markedDates.end')}
            hint={t('settings.markedDates.endHint')}
            isOptional
            initialDate={start ?? undefined}
            onClear={() => state.field.onChange(null)}
          />
        )}
      />
      <Button
        label={t('settings.markedDates.add')}
        icon="add"
        onPress={() => handleSubmit(addRange)()}
      />
      {discardSheet}
    </Card>
  );
}
