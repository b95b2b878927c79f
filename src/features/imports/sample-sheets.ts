import type { ImportEntity } from '@/api/generated';
import { addDaysToDate } from '@/lib/dates';
import type { Cell, Worksheet } from '@/lib/spreadsheet';

/** The headers are in English in both languages, like those of the sheets that users keep. */
export function buildSampleSheet(entity: ImportEntity, today: string): Worksheet {
  const getDate = (dayOffset: number) => ({ date: addDaysToDate(today, dayOffset) });
  const lastMonthEnd = getDate(-Number(today.slice(-2)));
  const rowsByEntity: Record<ImportEntity, Cell[][]> = {
    customers: [
      ['Name', 'Mobile', 'Email', 'GSTIN', 'Address', 'City', 'State', 'Date of birth', 'Tags', 'Note'],
      [
        'Sample Customer',
        '90000 00001',
        'sample@example.com',
        '',
        '12 MG Road',
        'Pune',
        'Maharashtra',
        { date: '1984-03-21' },
        'VIP',
      ],
      ['Sample Traders', '90000 00002', '', '', '4 Ring Road', 'Surat', 'Gujarat'],
    ],
    leads: [
      ['Name', 'Mobile', 'Email', 'Source', 'Stage', 'Expected value', 'Next follow-up', 'Agent', 'Note'],
      ['Sample Customer', '90000 00001', 'sample@example.com', 'IndiaMART', 'New', 45_000, getDate(2)],
      ['Sample Traders', '90000 00002', '', 'Walk-in', 'Proposal', 125_000, getDate(7)],
    ],
    policies: [
      [
        'Name',
        'Mobile',
        'Policy no',
        'Insurer',
        'Type',
        'Start date',
        'Expiry date',
        'Net premium',
        'Commission %',
        'Sum insured',
        'Vehicle no',
        'Frequency',
        'Agent',
        'Date of birth',
      ],
      [
        'Sample Customer',
        '90000 00001',
        'SAMPLE-1',
        'Go Digit',
        'Motor',
        getDate(-344),
        getDate(20),
        12_050,
        15,
        450_000,
        'MH 12 AB 1234',
      ],
      [
        'Sample Customer',
        '90000 00001',
        'SAMPLE-2',
        'LIC',
        'Life',
        getDate(-700),
        getDate(6604),
        8400,
        25,
        1_000_000,
        '',
        'Quarterly',
      ],
    ],
    assets: [
      ['Serial no', 'Model', 'Category', 'Monthly rent', 'Daily rent', 'Asset value', 'Status', 'Note'],
      ['SAMPLE-1', 'ThinkPad E14', 'Laptop', 3000, 250, 62_000, 'Available'],
      ['SAMPLE-2', 'LaserJet M126', 'Printer', 1200, 150, 18_500, 'In repair'],
    ],
    rentals: [
      [
        'Customer',
        'Mobile',
        'Serial no',
        'Model',
        'Category',
        'Start date',
        'Basis',
        'Rent',
        'Billed up to',
        'Accessories',
        'GSTIN',
        'State',
      ],
      [
        'Sample Traders',
        '90000 00002',
        'SAMPLE-3',
        'ThinkPad E14',
        'Laptop',
        getDate(-120),
        'Monthly',
        3000,
        lastMonthEnd,
        'Charger, Bag',
      ],
      ['Sample Traders', '90000 00002', 'SAMPLE-4', 'Epson X49', 'Projector', getDate(-40), 'Daily', 500, lastMonthEnd],
    ],
    opening_invoices: [
      ['Customer', 'Mobile', 'Invoice no', 'Invoice date', 'Due date', 'Unpaid amount', 'GSTIN', 'State'],
      ['Sample Traders', '90000 00002', 'SAMPLE-1', getDate(-45), getDate(-15), 23_600],
      ['Sample Customer', '90000 00001', 'SAMPLE-2', getDate(-10), getDate(20), 5900],
    ],
  };
  return { name: 'Sample', rows: rowsByEntity[entity] };
}
