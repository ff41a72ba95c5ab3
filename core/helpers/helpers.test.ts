import {
  dateIn,
  isRealDate,
  isTimeZone,
  shiftDate,
  weekdayOf,
} from './calendar.helper';
import { formatDecimal, parseDecimal } from './decimal.helper';
import { fold } from './text.helper';
import { parseTime } from './time.helper';

test('a date is the one in the given zone, wherever the code runs', () => {
  const instant = Date.parse('2027-03-10T21:30Z');
  expect([
    dateIn('Europe/Istanbul', instant),
    dateIn('Europe/Berlin', instant),
  ]).toEqual(['2027-03-11', '2027-03-10']);
  expect([shiftDate('2027-03-01', -1), weekdayOf('2027-03-14')]).toEqual([
    '2027-02-28',
    7,
  ]);
});

test('made-up dates and zones are known for what they are', () => {
  expect(['2028-02-29', '2027-02-29'].map(isRealDate)).toEqual([true, false]);
  expect(
    [
      'UTC',
      'Europe/Istanbul',
      'Mars/Olympus',
      '',
      'Z',
      'x+03',
      '+03:00',
      'constructor',
    ].filter(isTimeZone),
  ).toEqual(['UTC', 'Europe/Istanbul']);
});

test('numbers take a comma or a dot, and nothing else', () => {
  expect(
    ['1,5', ' 1.5 ', ',5', '2,', '', '1,5,5', '1e1', '-1'].map(parseDecimal),
  ).toEqual([1.5, 1.5, 0.5, 2, null, null, null, null]);
  expect([formatDecimal(1.5, 'tr'), formatDecimal(1.5, 'en')]).toEqual([
    '1,5',
    '1.5',
  ]);
});

test('times are read as people type them', () => {
  expect(
    ['8', '8.30', '830', '0830', '23:59', '24:00', '12:60', '8:3'].map(
      parseTime,
    ),
  ).toEqual(['08:00', '08:30', '08:30', '08:30', '23:59', null, null, null]);
});

test('folding ignores case and accents', () => {
  expect(['YOĞURT', 'İNCİR', 'Ispanak', 'kâşığı'].map(fold)).toEqual([
    'yogurt',
    'incir',
    'ispanak',
    'kasigi',
  ]);
});
