import type { Translation } from '../translationTypes';
import type { holidays as source } from '../tr/holidays';

export const holidays: Translation<typeof source> = {
  names: {
    newYear: 'New Year’s Day',
    nationalSovereignty: 'National Sovereignty and Children’s Day',
    labour: 'Labour and Solidarity Day',
    youthAndSports: 'Commemoration of Atatürk, Youth and Sports Day',
    democracy: 'Democracy and National Unity Day',
    victory: 'Victory Day',
    republic: 'Republic Day',
    ramadanFeast: 'Ramadan Feast',
    sacrificeFeast: 'Feast of Sacrifice',
  },
  shortNames: {
    newYear: 'New Year’s Day',
    nationalSovereignty: 'Children’s Day',
    labour: 'Labour Day',
    youthAndSports: 'Youth Day',
    democracy: 'Democracy Day',
    victory: 'Victory Day',
    republic: 'Republic Day',
    ramadanFeast: 'Ramadan Feast',
    sacrificeFeast: 'Feast of Sacrifice',
  },
  eve: 'Holiday eve',
  schoolBreaks: { midterm: 'Midterm break', semester: 'Semester break', summer: 'Summer break' },
};
