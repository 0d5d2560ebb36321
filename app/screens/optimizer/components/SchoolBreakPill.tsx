import { Pill } from '../../../components/Pill';
import { useLocalizer } from '../../../context/LocalizerContext';
import type { SchoolBreak } from '../../../data/schoolBreaks';

export function SchoolBreakPill({ schoolBreak }: { schoolBreak: SchoolBreak }) {
  const { t } = useLocalizer();
  return (
    <Pill
      accent="violet"
      icon="school-outline"
      label={t(`holidays.schoolBreaks.${schoolBreak.kind}`)}
    />
  );
}
