import { listChartMonths } from './months';

const GROUPS = ['2027-01', '2026-11', ''].map((key) => ({ key, label: null, recordCount: 1, value: '5' }));

test('a month without records keeps its position in the chart', () => {
  expect(listChartMonths(GROUPS, 6).map(({ key, value }) => [key, value])).toEqual([
    ['2026-11', '5'],
    ['2026-12', null],
    ['2027-01', '5'],
  ]);
});

test('the chart is limited to the latest months', () => {
  expect(listChartMonths(GROUPS, 2).map(({ key }) => key)).toEqual(['2026-12', '2027-01']);
});
