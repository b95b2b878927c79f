import { read } from 'xlsx';
import { buildWorkbookFile, type Cell } from './spreadsheet';

function readBack(cell: Cell) {
  return read(buildWorkbookFile('Report', [{ name: 'Sheet', rows: [[cell]] }]).content).Sheets.Sheet!.A1;
}

test('text that starts with = stays text', () => {
  expect(readBack('=1+1')).toMatchObject({ t: 's', v: '=1+1' });
  expect(readBack('=1+1').f).toBeUndefined();
});

test('an amount is a number', () => {
  expect(readBack({ money: '1180.50' })).toMatchObject({ t: 'n', v: 1180.5 });
});

test("a date is a date, whatever the phone's time zone", () => {
  expect(readBack({ date: '2027-01-08' })).toMatchObject({ t: 'n', w: '08-Jan-27' });
});
