import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { ApiError } from '../../src/api/errors';
import { readCandidates } from '../../src/features/imports/candidates';
import { readRecords } from '../../src/features/imports/records';
import { readSource } from '../../src/features/imports/sourceTable';
import type { ImportLayout } from '../../src/schemas/imports';

const members = [
  { userId: 'tomas', displayName: 'Tomás Ferreira', email: 'tferreira@example.com' },
  { userId: 'hana', displayName: 'Hana Sato', email: 'hana.sato@example.com' },
  { userId: 'hanaK', displayName: 'Hana Kim', email: 'kim@example.com' },
];

async function read(text: string, layout?: ImportLayout) {
  const table = await readSource(text, layout);
  const { candidates, skips } = readCandidates(table, table.mapping, members);
  return {
    tasks: candidates.map(({ task }) => task),
    titles: candidates.map(({ task }) => task[0]),
    flags: candidates.flatMap(({ flags }) => flags),
    skips: skips.map(({ row, reason }) => `${row}: ${reason}`),
  };
}

describe('exports of other tools', () => {
  it('reads Jira, whose descriptions span lines and whose status category wins', async () => {
    const { tasks, skips } = await read(
      'Summary,Issue key,Issue id,Status,Assignee,Description,Status Category\n' +
        'Resize avatars,OPS-1,10001,Waiting on design,Tomás Ferreira,"One,\n\ntwo",In Progress\n' +
        'Old work,OPS-2,10002,Live,,,Done',
    );
    expect(tasks).toEqual([['Resize avatars', 0, 'doing', 'tomas', 'OPS-1']]);
    expect(skips).toEqual(['3: It isn’t open work: “Done”']);
  });

  it('reads a German Jira', async () => {
    const text =
      'Zusammenfassung;Vorgangsschlüssel;Status;Benutzerdefinierte Felder (Story Points)\nBilder;OPS-1;In Arbeit;3,0';
    expect((await read(text)).tasks).toEqual([['Bilder', 3, 'doing', null, 'OPS-1']]);
  });

  it('reads Linear, with its short rows and guarded cells', async () => {
    const text =
      "ID,Team,Title,Status,Estimate,Assignee,Completed\nENG-1,Eng,'+1 button,Backlog,2,HANA.SATO@example.com\nENG-2,Eng,Gone,Canceled";
    expect((await read(text)).tasks).toEqual([['+1 button', 2, 'todo', 'hana', 'ENG-1']]);
  });

  it('reads GitHub, with logins', async () => {
    const { tasks, flags } = await read(
      'Title\tURL\tAssignees\tStatus\tEstimate\nA, b\thttps://example.com/1\tbot, tferreira\tTodo\t5\nC\t\t\tIn Progress\t',
    );
    expect(tasks).toEqual([
      ['A, b', 5, 'todo', 'tomas', 'https://example.com/1'],
      ['C', 0, 'doing', null, ''],
    ]);
    expect(flags).toEqual(['A task has one assignee, so it goes to Tomás Ferreira']);
  });

  it('Repeated columns: one task', async () => {
    expect((await read('Summary,Sprint,Sprint\nResize avatars,S1,S2')).titles).toEqual(['Resize avatars']);
  });

  it('Two points columns: takes the filled one, and flags a half', async () => {
    const { tasks, flags } = await read(
      'Summary,Custom field (Story Points),Custom field (Story point estimate)\nA,,3.0\nB,,0.5',
    );
    expect(tasks.map((task) => task[1])).toEqual([3, 1]);
    expect(flags).toEqual(['Points are whole, so “0.5” is rounded up to 1']);
  });

  it('Quoted cells: keeps the comma', async () => {
    expect((await read('"Title","Status"\n"Ship, then tag","Todo"')).titles).toEqual(['Ship, then tag']);
  });
});

describe('a spreadsheet', () => {
  const grid = [
    ['Task', 'Points', 'Status', 'Owner'],
    ['Resize avatars', '3', 'To do', 'Sato, Hana'],
    ['Fit a 5" screen', '', 'Doing', 'tomas'],
  ];
  const write = (rows: string[][], separator: string, lineEnd = '\n') =>
    rows
      .map((cells) => cells.map((cell) => (cell.includes(',') ? `"${cell}"` : cell)).join(separator))
      .join(lineEnd);
  const expected = [
    ['Resize avatars', 3, 'todo', 'hana', ''],
    ['Fit a 5" screen', 0, 'doing', 'tomas', ''],
  ];

  it.each([',', ';', '\t', '|', ', '])('Separators: gives the same tasks with %j', async (separator) => {
    expect((await read(write(grid, separator))).tasks).toEqual(expected);
  });

  it('gives the same tasks under a title, with empty rows, a total and shouted headers', async () => {
    const [header, first, second] = grid as [string[], string[], string[]];
    const rows = [
      ['Sprint plan', '', '', ''],
      [''],
      header.map((name) => ` ${name.toUpperCase()} `),
      first,
      ['', '', '', ''],
      second,
      ['Total', '3'],
    ];
    const { tasks, skips } = await read(`\uFEFF${write(rows, ';', '\r\n')}`);
    expect(tasks).toEqual(expected);
    expect(skips).toEqual(['1: It stands above the table', '7: It is a row of totals']);
  });

  it('can be a Markdown table in a code fence', async () => {
    expect((await read('```md\n| Task | Points |\n|:--|--:|\n| Cache fares | ５ |\n```')).tasks).toEqual([
      ['Cache fares', 5, 'todo', null, ''],
    ]);
  });

  it('needs no header', async () => {
    expect((await read('Resize avatars\t3\nCache fares\t5')).tasks.map((task) => task.slice(0, 2))).toEqual([
      ['Resize avatars', 3],
      ['Cache fares', 5],
    ]);
  });

  it('says what it changed and what it left out', async () => {
    const { flags, skips } = await read(
      'Title,Points,Status,Assignee,Key\nA,XL,Parked,Zed,K-1\nB,100,,Hana,\n,2\nShip, then tag,1,,,K-2\nC,1,,,k-1',
    );
    expect(flags.join('\n')).toMatch(
      /“XL”.*\n.*“Parked”.*\n“Zed” isn’t in the team.*\n“100” is over.*\n“Hana” fits more than one/,
    );
    expect(skips).toEqual([
      '4: It has no title',
      expect.stringMatching(/^5: It has more cells/),
      '6: It has the same key as row 2',
    ]);
  });

  it.each([
    ['Title,Points\nA,1\n"B,2\nC,3', 'Row 3 opens a quote'],
    ['Title,Points\n,\n', 'no tasks'],
    ['\uFEFF', 'no tasks'],
    ['T\0i\0', 'CSV UTF-8'],
  ])('names the cause when it can’t read %j', async (text, cause) => {
    await expect(read(text)).rejects.toThrow(cause);
  });
});

describe('pasted lines', () => {
  it('are one task each, without their list marks', async () => {
    const { tasks, skips } = await read(
      '- [ ] Ship, then tag (3 pts)\n\n2. Support iOS 17\n• Cache fares - 5 points\n- [x] Old\n---',
    );
    expect(tasks.map((task) => task.slice(0, 2))).toEqual([
      ['Ship, then tag', 3],
      ['Support iOS 17', 0],
      ['Cache fares', 5],
    ]);
    expect(skips).toHaveLength(1);
  });

  it('keep their commas, even when every line has one', async () => {
    expect((await read('Ship, then tag\nTest, then ship')).titles).toEqual([
      'Ship, then tag',
      'Test, then ship',
    ]);
    expect((await read('Title\nShip, then tag')).titles).toEqual(['Ship, then tag']);
    expect((await read('Fix steps 1, 2', 'lines')).titles).toEqual(['Fix steps 1, 2']);
  });
});

it('turns any text into valid titles and points, or refuses it with a message', async () => {
  const piece = fc.constantFrom(
    'Title',
    'Points',
    'a b',
    '3',
    '0.5',
    '"',
    ',',
    ';',
    '\t',
    '\n',
    '\r',
    ' ',
    '-',
    '😀'.repeat(101),
  );
  await fc.assert(
    fc.asyncProperty(fc.array(piece, { maxLength: 30 }), async (pieces) => {
      let tasks;
      try {
        ({ tasks } = await read(pieces.join('')));
      } catch (error) {
        return error instanceof ApiError;
      }
      return tasks.every(
        ([title, points]) =>
          /^[^\uD800-\uDFFF]+$/u.test(title) &&
          title.length <= 200 &&
          Number.isInteger(points) &&
          points <= 40,
      );
    }),
    { seed: 1, numRuns: 300 },
  );
});

describe('a large file', () => {
  const row = ' "Ship ""😀"",\r\nné",3\r\n\r\n';

  it('reads the same wherever a slice ends', async () => {
    for (let shift = 0; shift < row.length; shift += 1) {
      const [, first] = (await readRecords(`x\r\n${row}`, ',')).records;
      const { records } = await readRecords(`${'x'.repeat(31_970 + shift)}\r\n${row.repeat(3)}`, ',');
      expect(records.slice(1)).toEqual([2, 4, 6].map((row) => ({ row, cells: first!.cells })));
    }
  });

  it('lets other work run while it is read', async () => {
    let hasRun = false;
    setTimeout(() => (hasRun = true));
    await readRecords(row.repeat(4_000), ',');
    expect(hasRun).toBe(true);
  });

  it('stops at a row that is refused', async () => {
    const text = `${row.repeat(2_000)}${','.repeat(2_000)}\n${row.repeat(4_000)}`;
    await expect(readRecords(text, ',')).rejects.toThrow('Row 4001 has more than 2,000 columns');
  });
});
