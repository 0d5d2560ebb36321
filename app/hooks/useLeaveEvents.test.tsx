import { screen } from '@testing-library/react-native';
import {
  FEBRUARY_LEAVE,
  listEventDates,
  renderRamadanOpportunity,
  renderWithLeave,
} from '../../test/leaveActions';
import { restartApp } from '../../test/renderApp';
import { pickDate, press, typeText } from '../../test/userActions';

const SAVE_TO_CALENDAR = /Save to calendar/i;
const ADD = 'Add to My Leave';

describe('an opportunity', () => {
  test.each([
    ['before', [SAVE_TO_CALENDAR, ADD]],
    ['after', [ADD, SAVE_TO_CALENDAR]],
  ])(
    'saved to the calendar %s its record exists loses the event on cancellation',
    async (_order, buttons) => {
      const services = await renderRamadanOpportunity();
      for (const name of buttons) await press(name);
      expect(listEventDates(services)).toEqual(['2027-03-06/2027-03-14']);

      await restartApp(services, { route: 'MyLeave' });
      await press(/8–12 March/);
      await press('Cancel leave');

      expect(listEventDates(services)).toEqual([]);
    },
  );

  test('has a return date after booked leave in its notes', async () => {
    const { calendar } = await renderRamadanOpportunity({ records: [{ start: '2027-03-15' }] });
    await press(SAVE_TO_CALENDAR);
    expect([...calendar.events.values()][0].notes).toMatch(/Back at work: Tuesday, 16 March 2027$/);
  });

  test('saved twice has one event', async () => {
    const services = await renderRamadanOpportunity();
    await press(SAVE_TO_CALENDAR);
    await press('In your calendar');
    expect(listEventDates(services)).toHaveLength(1);
  });

  test('gets its event back after the user deleted it', async () => {
    const services = await renderRamadanOpportunity();
    await press(SAVE_TO_CALENDAR);
    services.calendar.events.clear();
    await press('In your calendar');
    expect(listEventDates(services)).toEqual(['2027-03-06/2027-03-14']);
  });

  test('keeps an earlier event when its addition is undone', async () => {
    const services = await renderRamadanOpportunity();
    await press(SAVE_TO_CALENDAR);
    await press(ADD);
    await press('Undo');
    expect(listEventDates(services)).toHaveLength(1);
  });

  test('explains that no calendar is writable', async () => {
    const { calendar } = await renderRamadanOpportunity();
    calendar.state = 'noWritableCalendar';
    await press(SAVE_TO_CALENDAR);
    expect(screen.getByText(/^Your phone has no calendar that accepts events/)).toBeOnTheScreen();
  });

  test('is saved by a retry after a failure', async () => {
    const services = await renderRamadanOpportunity();
    services.calendar.state = 'failing';
    await press(SAVE_TO_CALENDAR);
    services.calendar.state = 'granted';
    await press('Try again');
    expect(listEventDates(services)).toHaveLength(1);
  });
});

describe('a record with an event', () => {
  let services;

  beforeEach(async () => {
    services = await renderWithLeave({
      route: 'LeaveForm',
      params: { recordId: 'february' },
      records: [FEBRUARY_LEAVE],
    });
    await press(SAVE_TO_CALENDAR);
  });

  async function extendToFriday() {
    await pickDate('Last day', '2027-02-05');
    await press('Save');
  }

  test('moves the event on edit', async () => {
    await extendToFriday();
    expect(listEventDates(services)).toEqual(['2027-01-30/2027-02-07']);
  });

  test('leaves the calendar alone when only the note changes', async () => {
    const saveEvent = jest.spyOn(services.calendar, 'saveEvent');
    await typeText('Note', 'Ski trip');
    await press('Save');
    expect(saveEvent).not.toHaveBeenCalled();
  });

  test('removes the event on deletion', async () => {
    await press('Delete record');
    await press('Delete');
    expect(listEventDates(services)).toEqual([]);
  });

  test('reports an update that the permission prevents', async () => {
    services.calendar.state = 'denied';
    await extendToFriday();
    expect(
      screen.getByText(/its event was not updated because calendar access is off/),
    ).toBeOnTheScreen();
  });

  test('offers a retry when the removal fails', async () => {
    services.calendar.state = 'failing';
    await press('Cancel leave');
    expect(screen.getByText('The calendar event could not be removed.')).toBeOnTheScreen();

    services.calendar.state = 'granted';
    await press('Try again');
    expect(listEventDates(services)).toEqual([]);
  });
});
