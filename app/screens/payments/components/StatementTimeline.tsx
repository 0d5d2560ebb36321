import { View } from 'react-native';
import { Pill } from '../../../components/Pill';
import { Text, type TextColor } from '../../../components/Text';
import { useLocalizer } from '../../../context/LocalizerContext';
import type { StatementCycle } from '../../../domain/payments/cardDayPlanner';
import { countDaysBetween, getYear, type IsoDate, listDates } from '../../../utils/isoDate';

const EVENT_STYLES = {
  payday: { color: 'green-strong', backgroundClass: 'bg-green' },
  nextPayday: { color: 'green-strong', backgroundClass: 'bg-green' },
  statementDate: { color: 'violet-strong', backgroundClass: 'bg-violet' },
  dueDate: { color: 'amber-strong', backgroundClass: 'bg-amber' },
} satisfies Record<keyof StatementCycle, { color: TextColor; backgroundClass: string }>;

/** When two events share a date, the first one colours it. */
const EVENTS = ['dueDate', 'payday', 'nextPayday', 'statementDate'] as const;

interface EventProps {
  cycle: StatementCycle;
  event: keyof StatementCycle;
}

/** Returns the centre of the event's day, from 0 to 1. A statement before payday stays at the start. */
function getPosition({ cycle, event }: EventProps): number {
  const dayOffset = Math.max(0, countDaysBetween(cycle.payday, cycle[event]));
  return (dayOffset + 0.5) / (countDaysBetween(cycle.payday, cycle.nextPayday) + 1);
}

function EventLine(props: EventProps) {
  return (
    <View
      className={`absolute bottom-0 top-0 -ml-px w-0.5 rounded-full ${EVENT_STYLES[props.event].backgroundClass}`}
      style={{ left: `${100 * getPosition(props)}%` }}
    />
  );
}

function EventLabel({ cycle, event, isBeforeLine }: EventProps & { isBeforeLine: boolean }) {
  const { t, formatDate } = useLocalizer();
  const alignmentClass = isBeforeLine ? 'text-right' : '';
  return (
    <View accessible className="shrink px-2 py-1">
      <Text variant="caption" color="muted" className={alignmentClass}>
        {t(`payments.planner.timeline.${event}`)}
      </Text>
      <Text
        variant="footnote"
        weight="semibold"
        color={EVENT_STYLES[event].color}
        className={alignmentClass}
      >
        {formatDate(cycle[event], { currentYear: getYear(cycle[event]) })}
      </Text>
    </View>
  );
}

/** A line at the event's day, with its label on the side that has more room. */
function EventMarker(props: EventProps) {
  const position = getPosition(props);
  const isBeforeLine = position > 0.5;
  return (
    <View className={isBeforeLine ? 'flex-row-reverse' : 'flex-row'}>
      <EventLine {...props} />
      <View style={{ width: `${100 * (isBeforeLine ? 1 - position : position)}%` }} />
      <EventLabel {...props} isBeforeLine={isBeforeLine} />
    </View>
  );
}

function getDayClasses(date: IsoDate, cycle: StatementCycle): string {
  const event = EVENTS.find((name) => cycle[name] === date);
  if (event) return `h-10 ${EVENT_STYLES[event].backgroundClass}`;
  return date < cycle.dueDate ? 'h-7 bg-blue' : 'h-3 bg-gray-soft';
}

/** One pay period, a bar per day. The bars are tall while the salary stays in the account. */
export function StatementTimeline({ cycle }: { cycle: StatementCycle }) {
  const { t } = useLocalizer();
  return (
    <View>
      <View>
        <EventLine cycle={cycle} event="payday" />
        <EventLine cycle={cycle} event="nextPayday" />
        <View className="flex-row justify-between px-1">
          <EventLabel cycle={cycle} event="payday" isBeforeLine={false} />
          <EventLabel cycle={cycle} event="nextPayday" isBeforeLine />
        </View>
        <EventMarker cycle={cycle} event="statementDate" />
      </View>
      <View aria-hidden className="flex-row items-center">
        {listDates({ start: cycle.payday, end: cycle.nextPayday }).map((date) => (
          <View key={date} className={`mx-px flex-1 rounded-full ${getDayClasses(date, cycle)}`} />
        ))}
      </View>
      <EventMarker cycle={cycle} event="dueDate" />
      <Pill
        accent="blue"
        icon="wallet-outline"
        className="mt-2 self-start"
        label={t('payments.planner.timeline.daysHeld', {
          count: countDaysBetween(cycle.payday, cycle.dueDate),
        })}
      />
    </View>
  );
}
