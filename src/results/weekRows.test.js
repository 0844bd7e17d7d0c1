import { listWeekRows } from './weekRows';

test("the week starts on the search date in the place's time zone", () => {
  const weeklyHours = [
    { day: 4, open: '09:00', close: '14:00' },
    { day: 4, open: '17:00', close: '02:00' },
    { day: 5, open: '00:00', close: '00:00' },
  ];

  const rows = listWeekRows(weeklyHours, {
    fetchedAt: '2027-01-13T23:00:00Z',
    timeZone: 'Europe/Helsinki',
  });

  expect(rows.slice(0, 3)).toEqual([
    { weekday: 'Thursday', date: '14 Jan', intervals: ['09:00–14:00', '17:00–02:00'] },
    { weekday: 'Friday', date: '15 Jan', intervals: ['Open 24 hours'] },
    { weekday: 'Saturday', date: '16 Jan', intervals: ['Closed'] },
  ]);
});
