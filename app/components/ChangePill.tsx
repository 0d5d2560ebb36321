import { useLocalizer } from '../context/LocalizerContext';
import { getTrend } from '../domain/salary/trend';
import { Pill } from './Pill';

const ACCENTS = { up: 'green', down: 'red', flat: 'gray' } as const;

/** A change in a salary or in its value, with its sign. */
export function ChangePill({ percent }: { percent: number }) {
  const { formatSignedPercent } = useLocalizer();
  return <Pill label={formatSignedPercent(percent)} accent={ACCENTS[getTrend(percent)]} />;
}
