import { COLLAPSED_WIDTH, layoutBlocks } from './block-layout';

const COLUMN_WIDTH = 80;
const NOON = 720;
const createVisit = (time, status, durationMin = 30) => ({
  time,
  status,
  durationMin,
});

test('a past no-show takes the full column width', () => {
  const visits = [createVisit('10:00', 'no_show')];
  expect(layoutBlocks(visits, COLUMN_WIDTH, NOON)).toMatchObject([
    { left: 0, width: COLUMN_WIDTH, collapsed: false },
  ]);
});

test('a no-show collapses while its time is still bookable', () => {
  const visits = [createVisit('11:45', 'no_show')];
  expect(layoutBlocks(visits, COLUMN_WIDTH, NOON)).toMatchObject([
    { left: 0, width: COLLAPSED_WIDTH, collapsed: true },
  ]);
});

test('a visit that replaces a no-show takes the remaining width', () => {
  const visits = [
    createVisit('10:00', 'no_show'),
    createVisit('10:10', 'completed'),
  ];
  expect(layoutBlocks(visits, COLUMN_WIDTH, NOON)).toMatchObject([
    { left: 0, width: COLLAPSED_WIDTH },
    { left: COLLAPSED_WIDTH, width: COLUMN_WIDTH - COLLAPSED_WIDTH },
  ]);
});

test('a visit booked over one that completed early shares the width equally', () => {
  const visits = [
    createVisit('10:00', 'completed'),
    createVisit('10:20', 'booked'),
  ];
  expect(layoutBlocks(visits, COLUMN_WIDTH, NOON)).toMatchObject([
    { left: 0, width: 40 },
    { left: 40, width: 40 },
  ]);
});

test('consecutive 5-minute visits are drawn side by side, one label line tall', () => {
  const visits = [
    createVisit('10:00', 'booked', 5),
    createVisit('10:05', 'booked', 5),
  ];
  expect(layoutBlocks(visits, COLUMN_WIDTH, NOON)).toMatchObject([
    { visit: visits[0], start: 600, end: 613, left: 0, width: 40 },
    { visit: visits[1], start: 605, end: 618, left: 40, width: 40 },
  ]);
});

test('5-minute visits one slot step apart take the full column width', () => {
  const visits = [
    createVisit('10:00', 'booked', 5),
    createVisit('10:15', 'booked', 5),
  ];
  expect(layoutBlocks(visits, COLUMN_WIDTH, NOON)).toMatchObject([
    { width: COLUMN_WIDTH },
    { width: COLUMN_WIDTH },
  ]);
});

test('blocks too narrow for a label collapse to their status icon', () => {
  const visits = ['10:00', '10:05', '10:10'].map((time) =>
    createVisit(time, 'booked', 5),
  );
  const layouts = layoutBlocks(visits, COLUMN_WIDTH, NOON);
  expect(layouts.map(({ collapsed }) => collapsed)).toEqual([true, true, true]);
});
