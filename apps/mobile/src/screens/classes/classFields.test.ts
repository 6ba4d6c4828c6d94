import { getDefaultSchoolYear } from './classFields';

it.each([
  ['2027-01-10', '2026/27'],
  ['2027-06-30', '2026/27'],
  ['2027-07-01', '2027/28'],
])('suggests on %s the school year %s', (date, expected) => {
  expect(getDefaultSchoolYear(new Date(`${date}T12:00`))).toBe(expected);
});
