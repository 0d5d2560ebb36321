import { screen } from '@testing-library/react-native';
import { renderRamadanOpportunity } from '../leaveActions';
import { press } from '../userActions';

test('with permission denied, a notice links to the system settings', async () => {
  const { calendar, system } = await renderRamadanOpportunity();
  calendar.state = 'denied';

  await press(/Save to calendar/i);

  expect(screen.getByText(/^Calendar access is off/)).toBeOnTheScreen();
  await press('Open Settings');
  expect(system.openSettings).toHaveBeenCalledTimes(1);
});

test('with permission granted, the event exists in the device calendar', async () => {
  const { calendar } = await renderRamadanOpportunity();

  await press(/Save to calendar/i);

  expect([...calendar.events.values()]).toEqual([
    {
      title: 'Annual leave',
      start: '2027-03-06',
      end: '2027-03-14',
      notes: 'Leave: 8–12 March 2027 (1.5 days)\nBack at work: Monday, 15 March 2027',
    },
  ]);
});
