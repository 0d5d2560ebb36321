import { SelectField } from '../../../components/form/SelectField';
import { useLocalizer } from '../../../context/LocalizerContext';
import { useToday } from '../../../context/TodayContext';
import {
  createIsoDate,
  getMonth,
  getYear,
  type IsoMonth,
  toIsoMonth,
} from '../../../utils/isoDate';

const MAXIMUM_TERM_YEARS = 30;
const MONTH_COUNT = 12;
const NO_YEAR = 0;

interface LastMonthFieldProps {
  value: IsoMonth | null;
  onChange(month: IsoMonth | null): void;
}

/** Selects a year, and then a month of it. */
export function LastMonthField({ value, onChange }: LastMonthFieldProps) {
  const { t, getMonthName } = useLocalizer();
  const currentYear = getYear(useToday());
  const year = value === null ? NO_YEAR : getYear(value);
  const month = value === null ? MONTH_COUNT : getMonth(value);
  const termYears = Array.from(
    { length: MAXIMUM_TERM_YEARS + 1 },
    (_, index) => currentYear + index,
  );
  // The year of an ended loan lies before the term years.
  const years = [...new Set([NO_YEAR, year, ...termYears])].sort((first, second) => first - second);

  function changeMonth(nextYear: number, nextMonth: number) {
    onChange(nextYear === NO_YEAR ? null : toIsoMonth(createIsoDate(nextYear, nextMonth, 1)));
  }

  return (
    <>
      <SelectField
        label={t('payments.form.lastYear')}
        isOptional
        options={years.map((option) => ({
          value: option,
          label: option === NO_YEAR ? t('common.notSet') : String(option),
        }))}
        value={year}
        onChange={(nextYear) => changeMonth(nextYear, month)}
      />
      {value !== null && (
        <SelectField
          label={t('payments.form.lastMonth')}
          options={Array.from({ length: MONTH_COUNT }, (_, index) => ({
            value: index + 1,
            label: getMonthName(index + 1),
          }))}
          value={month}
          onChange={(nextMonth) => changeMonth(year, nextMonth)}
        />
      )}
    </>
  );
}
