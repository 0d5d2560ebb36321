import type { Scene } from '../support/scenes';

export const scenes: Scene[] = [
  { name: 'home', parameters: { profile: 'sample' } },
  { name: 'home-empty', parameters: { profile: 'empty' } },
  { name: 'home-large', parameters: { profile: 'large', today: '2027-04-12' } },
  { name: 'home-holiday-today', parameters: { profile: 'sample', today: '2027-07-15' } },
  { name: 'home-payday-moved', parameters: { profile: 'sample', today: '2027-08-02' } },
  { name: 'home-holidays-missing', parameters: { profile: 'sample', today: '2036-02-01' } },
];
