import { FakeCalendar } from '../../dev/FakeCalendar';
import { MemoryStorage } from '../../dev/MemoryStorage';
import { createLeaveRecord } from '../../dev/sampleProfiles';
import { createCalendar } from '../../test/createCalendar';
import { createLocalizer } from '../i18n/localizer';
import { createAppStore } from './appStore';
import { createLeaveEventWriter } from './leaveEventWriter';

const RECORD = createLeaveRecord({ start: '2027-02-05' });
const OPPORTUNITY_LEAVE = { ...RECORD, id: undefined };

function createDependencies() {
  return {
    store: createAppStore(new MemoryStorage()),
    deviceCalendar: new FakeCalendar(),
    workCalendar: createCalendar(),
    localizer: createLocalizer('en'),
  };
}

test('two writers that save the same run at once create one event', async () => {
  const dependencies = createDependencies();
  await Promise.all([
    createLeaveEventWriter(dependencies).saveEvent(OPPORTUNITY_LEAVE),
    createLeaveEventWriter(dependencies).saveEvent(OPPORTUNITY_LEAVE),
  ]);
  expect(dependencies.deviceCalendar.events.size).toBe(1);
});

test('the link to a record outlasts a schedule change', async () => {
  const dependencies = createDependencies();
  const writer = createLeaveEventWriter(dependencies);
  await writer.saveEvent(OPPORTUNITY_LEAVE);
  await writer.updateEvent(RECORD, RECORD);

  const workCalendar = createCalendar({ saturday: 'full' });
  await createLeaveEventWriter({ ...dependencies, workCalendar }).removeEvent(RECORD);

  expect(dependencies.deviceCalendar.events.size).toBe(0);
});

test('a record without an event does not touch the device calendar', async () => {
  const dependencies = createDependencies();
  dependencies.deviceCalendar.state = 'failing';
  const writer = createLeaveEventWriter(dependencies);
  expect(await writer.updateEvent(RECORD, { ...RECORD, start: '2027-02-04', days: 2 })).toBeNull();
});
