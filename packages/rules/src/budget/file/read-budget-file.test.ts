import { describe, expect, test } from 'vitest';
import { HEADER, readFile, readValidFile } from '../../../test/budget-fixtures.ts';

const ROW = 'expense,2027-01-25,1042.70,USD,Transport,need,,"Bus, late",entry-1,';
const ENTRY = {
  id: 'entry-1',
  type: 'expense',
  amountCents: 104_270,
  currency: 'USD',
  category: 'Transport',
  bucket: 'need',
  date: '2027-01-25',
  note: 'Bus, late',
  goalId: null,
};

function createFile(...rows: string[]) {
  return [HEADER, ...rows].join('\n');
}

function createRow(date: string, amount = '2.50', currency = 'USD') {
  return `expense,${date},${amount},${currency},Transport,need`;
}

test.each([
  [
    'semicolons and decimal commas',
    `${HEADER.replaceAll(',', ';')}\nexpense;25.01.2027;1.042,7;USD;Transport;need;;Bus, late;entry-1;`,
  ],
  [
    'tabs',
    `${HEADER.replaceAll(',', '\t')}\nexpense\t1/25/2027\t$1,042.70\tUSD\tTransport\tneed\t\tBus, late\tentry-1`,
  ],
  ['another header case', `${HEADER.toUpperCase()}\n${ROW}`],
  [
    'another keyword case',
    createFile(ROW.replace('expense', 'Expense').replace('need', 'NEEDS').replace('USD', ' usd ')),
  ],
  ['title rows', `sep=,\nMy budget; 2027\n\n${HEADER}\n${ROW}`],
  ['empty rows', createFile('', ROW, ',,,,,,,,,', '  ')],
  ['mixed line ends', `${HEADER}\r${ROW}\r\n\n`],
  [
    'reordered and extra columns',
    'ID,Mood,Note,Bucket,Category,Currency,Amount,Date,Type\nentry-1,ok,"Bus, late",need,Transport,USD,1042.7,2027-01-25,expense',
  ],
  ['a line saved as one cell', createFile(`"${ROW.replaceAll('"', '""')}"`)],
])('reads a file with %s', async (_description, text) => {
  expect((await readValidFile(text)).entries).toEqual([ENTRY]);
});

test('an entry may precede its goal and refer to it by name', async () => {
  const { entries } = await readValidFile(
    createFile(
      'expense,2027-01-25,5,USD,Savings,savings,bike',
      'goal,2027-06-01,100,USD,,,Bike,,goal-1',
    ),
  );
  expect(entries[0]!.goalId).toBe('goal-1');
});

describe('ambiguous values', () => {
  test('asks when day and month could be swapped', async () => {
    expect(await readFile(createFile(createRow('01/01/2027'), createRow('01/02/2027')))).toEqual({
      status: 'ambiguous',
      question: {
        kind: 'date-order',
        rowNumber: 3,
        value: '01/02/2027',
        options: [
          { dateOrder: 'day-first', date: '2027-02-01' },
          { dateOrder: 'month-first', date: '2027-01-02' },
        ],
      },
    });
  });

  test('applies the answered date order', async () => {
    const { entries } = await readValidFile(createFile(createRow('01/02/2027')), {
      dateOrder: 'month-first',
    });
    expect(entries[0]!.date).toBe('2027-01-02');
  });

  test('takes the date order from a row that has only one reading', async () => {
    const { entries } = await readValidFile(
      createFile(createRow('01/02/2027'), createRow('13/02/2027')),
    );
    expect(entries[0]!.date).toBe('2027-02-01');
  });

  test('asks when a separator could be the decimal mark or group thousands', async () => {
    const result = await readFile(createFile(createRow('2027-01-25', '1.255', 'KWD')));
    expect(result).toMatchObject({
      question: { kind: 'decimal-mark', rowNumber: 2, value: '1.255' },
    });
  });

  test('takes the decimal mark from another row', async () => {
    const text = createFile(
      createRow('2027-01-25', '"1,255"', 'KWD'),
      createRow('2027-01-25', '"2,5"', 'KWD'),
    );
    expect((await readValidFile(text)).entries[0]!.amountCents).toBe(1255);
  });
});

describe('problems', () => {
  test('names the row, column, value and cause of each', async () => {
    const text = `Title\n${createFile(createRow('2027-01-25', '#REF!'), '', ROW, createRow('2027-13-01'))}`;
    expect(await readFile(text)).toEqual({
      status: 'invalid',
      problems: [
        { rowNumber: 3, columnName: 'Amount', value: '#REF!', code: 'amount_invalid' },
        { rowNumber: 6, columnName: 'Date', value: '2027-13-01', code: 'date_invalid' },
      ],
    });
  });

  test.each([
    ['date_in_future', createRow('2027-03-17')],
    ['currency_unknown', createRow('2027-01-25', '1', 'XYZ')],
    ['bucket_required', 'expense,2027-01-25,1,USD,Snacks,treat'],
    ['type_unknown', 'Total,,12.50'],
    ['goal_unknown', 'expense,2027-01-25,5,USD,Savings,savings,Bike'],
    ['id_invalid', ROW.replace('entry-1', 'not an id')],
    ['version_unsupported', 'settings,,,USD,,,,,money-quests-budget-v2'],
    ['quotes_invalid', ROW.replace('late"', 'late')],
    ['too_many_cells', `${ROW},surplus`],
    ['encoding_invalid', ROW.replace('Bus', 'Caf\ufffd')],
  ])('reports %s', async (code, row) => {
    expect(await readFile(createFile(row))).toMatchObject({ problems: [{ code, rowNumber: 2 }] });
  });

  test('names a missing column', async () => {
    expect(await readFile('Type,Date,Amount,Category')).toMatchObject({
      problems: [{ code: 'column_missing', columnName: 'Currency' }],
    });
  });

  test.each(['', 'Dear diary'])('rejects %j as not a budget file', async (text) => {
    expect(await readFile(text)).toMatchObject({ problems: [{ code: 'header_missing' }] });
  });
});
