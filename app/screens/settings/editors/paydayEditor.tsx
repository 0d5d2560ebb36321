import { useController } from 'react-hook-form';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Footnote } from '../../../components/Footnote';
import { Text } from '../../../components/Text';
import { useLocalizer } from '../../../context/LocalizerContext';
import { useToday } from '../../../context/TodayContext';
import { getNextPayday, type PaydayRule } from '../../../domain/payday/payday';
import type { Profile } from '../../../domain/profile/profile';
import { profileSchema } from '../../../store/schemas/profileSchemas';
import { countDaysBetween, getWeekdayIndex, getYear, toDayIndex } from '../../../utils/isoDate';
import { PaydayGrid } from '../components/PaydayGrid';
import { PreviewCard } from '../components/PreviewCard';
import type { Editor } from './editor';

type PaydayValues = Pick<Profile, 'paydayRule'>;

function NextPaydayPreview({ rule }: { rule: PaydayRule }) {
  const { t, formatDate, getWeekdayName } = useLocalizer();
  const today = useToday();
  const { date, nominalDate } = getNextPayday(rule, today);
  const count = countDaysBetween(today, date);
  const dateOptions = { currentYear: getYear(today) };
  return (
    <PreviewCard
      label={t('settings.payday.next')}
      value={formatDate(date, dateOptions)}
      unit={getWeekdayName(getWeekdayIndex(toDayIndex(date)))}
      detail={count === 0 ? t('common.today') : t('settings.payday.daysLeft', { count })}
      note={
        date === nominalDate
          ? undefined
          : t('settings.payday.moved', { date: formatDate(nominalDate, dateOptions) })
      }
    />
  );
}

function PaydayFields() {
  const { t } = useLocalizer();
  const { field } = useController<PaydayValues, 'paydayRule'>({ name: 'paydayRule' });
  return (
    <>
      <Card padding="compact" className="gap-2">
        <Text variant="footnote" weight="medium" color="muted" className="px-1">
          {t('settings.payday.question')}
        </Text>
        <PaydayGrid value={field.value} onChange={field.onChange} />
      </Card>
      {field.value && <NextPaydayPreview rule={field.value} />}
      <Footnote>{t('settings.payday.note')}</Footnote>
      {field.value && (
        <Button
          label={t('settings.payday.clear')}
          variant="plain"
          size="small"
          onPress={() => field.onChange(null)}
        />
      )}
    </>
  );
}

export const paydayEditor: Editor<PaydayValues> = {
  Fields: PaydayFields,
  validationMode: 'onChange',
  getValues: ({ userData }) => ({ paydayRule: userData.profile.paydayRule }),
  createSchema: () => profileSchema.pick({ paydayRule: true }),
  applyValues: (values, { userData }) => ({ profile: { ...userData.profile, ...values } }),
};
