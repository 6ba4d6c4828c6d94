import { getGreeting } from './greeting';

it.each([
  [11, 'Good morning, Sample'],
  [12, 'Good afternoon, Sample'],
  [18, 'Good evening, Sample'],
])('greets a student by first name at hour %i', (hour, expected) => {
  expect(getGreeting({ displayName: 'Sample Student', role: 'student' }, hour)).toBe(expected);
});

it('greets a teacher by the whole name', () => {
  expect(getGreeting({ displayName: 'Ms Sample', role: 'teacher' }, 9)).toBe(
    'Good morning, Ms Sample',
  );
});
