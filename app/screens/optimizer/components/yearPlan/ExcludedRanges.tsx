import { IconButton } from '../../../../components/IconButton';
import { ListRow } from '../../../../components/ListRow';
import { RowGroup } from '../../../../components/RowGroup';
import { useLocalizer } from '../../../../context/LocalizerContext';
import { type DateRange, getYear } from '../../../../utils/isoDate';

interface ExcludedRangesProps {
  ranges: readonly DateRange[];
  onRestore(range: DateRange): void;
}

export function ExcludedRanges({ ranges, onRestore }: ExcludedRangesProps) {
  const { t, formatDateRange } = useLocalizer();
  if (ranges.length === 0) return null;
  return (
    <RowGroup title={t('yearPlan.excluded')}>
      {ranges.map((range) => {
        const dates = formatDateRange(range, { currentYear: getYear(range.start) });
        return (
          <ListRow
            key={dates}
            icon="close"
            accent="gray"
            title={dates}
            trailing={
              <IconButton
                icon="arrow-undo-outline"
                variant="tinted"
                label={t('yearPlan.restore', { dates })}
                onPress={() => onRestore(range)}
              />
            }
          />
        );
      })}
    </RowGroup>
  );
}
