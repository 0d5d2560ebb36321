import { listDates } from '../../utils/isoDate';
import {
  createRotation,
  findRotationPreset,
  getScheduledWorkload,
  getScheduleKind,
  listNextSaturdays,
  resizeCycle,
} from './schedulePresets';
import { createWeeklySchedule } from './workSchedule';

function listWorkloads(schedule, dates) {
  return dates.map((date) => getScheduledWorkload(schedule, date));
}

describe('getScheduleKind', () => {
  test.each([
    ['off', 'weekdays'],
    ['full', 'saturdayFull'],
    ['half', 'saturdayHalf'],
  ])('names Monday to Friday with Saturday %s as %s', (saturday, expectedKind) => {
    expect(getScheduleKind(createWeeklySchedule(saturday))).toBe(expectedKind);
  });

  test('names any other week as custom', () => {
    const weekPattern = { ...createWeeklySchedule('off').weekPattern, wed: 'half' };
    expect(getScheduleKind({ type: 'weekly', weekPattern })).toBe('custom');
  });
});

describe('createRotation', () => {
  test('starts 4 on 2 off on the start date', () => {
    const dates = listDates({ start: '2027-01-10', end: '2027-01-16' });
    expect(listWorkloads(createRotation('fourOnTwoOff', '2027-01-10'), dates)).toEqual([
      'full',
      'full',
      'full',
      'full',
      'off',
      'off',
      'full',
    ]);
  });

  test('repeats 2 on 2 off before the start date too', () => {
    const dates = listDates({ start: '2027-01-06', end: '2027-01-10' });
    expect(listWorkloads(createRotation('twoOnTwoOff', '2027-01-10'), dates)).toEqual([
      'full',
      'full',
      'off',
      'off',
      'full',
    ]);
  });

  test.each(listDates({ start: '2027-01-10', end: '2027-01-16' }))(
    'aligns alternate Saturdays from %s to real Saturdays',
    (startDate) => {
      const dates = ['2027-01-16', '2027-01-17', '2027-01-22', '2027-01-23', '2027-01-30'];
      expect(listWorkloads(createRotation('alternateSaturdays', startDate), dates)).toEqual([
        'full',
        'off',
        'full',
        'off',
        'full',
      ]);
    },
  );
});

describe('findRotationPreset', () => {
  test.each(['fourOnTwoOff', 'twoOnTwoOff', 'alternateSaturdays'])('recognizes %s', (preset) => {
    expect(findRotationPreset(createRotation(preset, '2027-01-13'))).toBe(preset);
  });

  test('does not match alternate Saturdays anchored on a Tuesday', () => {
    const rotation = {
      ...createRotation('alternateSaturdays', '2027-01-10'),
      anchorDate: '2027-01-12',
    };
    expect(findRotationPreset(rotation)).toBeNull();
  });
});

test('listNextSaturdays includes a Saturday itself', () => {
  expect(listNextSaturdays('2027-01-16')).toEqual(['2027-01-16', '2027-01-23']);
});

describe('resizeCycle', () => {
  test('pads with days off', () => {
    expect(resizeCycle(['full', 'half'], 4)).toEqual(['full', 'half', 'off', 'off']);
  });

  test('truncates from the end', () => {
    expect(resizeCycle(['full', 'half', 'off'], 2)).toEqual(['full', 'half']);
  });
});
