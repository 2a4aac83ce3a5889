import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { readColorsCsv } from '../../server/libraries/colorsCsv.js';

const folder = mkdtempSync(join(tmpdir(), 'csv-'));
afterAll(() => rmSync(folder, { recursive: true }));

function read(contents) {
  writeFileSync(join(folder, 'colors.csv'), contents);
  return readColorsCsv(join(folder, 'colors.csv'));
}

const bands = (cell) => Array.from({ length: 31 }, (_, band) => cell(400 + 10 * band)).join(',');
const flat = (value, title = (nm) => `R${nm}`) =>
  `name,${bands(title)}\nGrey,${bands(() => value)}`;

test.each([
  ['commas', 'code,name,L,a,b\n007,"Crème, pâle",90.5,-1.25,12\n'],
  [
    'a BOM, CRLF and empty rows',
    '\uFEFFcode,name,L,a,b\r\n\r\n007,"Crème, pâle",90.5,-1.25,12\r\n,,,,\r\n'
  ],
  ['semicolons and decimal commas', 'code;name;L;a;b\n007;Crème, pâle;90,5;-1,25;12'],
  ['tabs and a Unicode minus', 'code\tname\tL\ta\tb\n007\tCrème, pâle\t90.5\t−1.25\t12'],
  [
    'a title, and other columns',
    'Spring range\n\nb*,a*,L*,Hex, Name ,CODE\n12,-1.25,90.5,#eee,"Crème, pâle",007'
  ]
])('reads Lab with %s', (_, contents) => {
  expect(read(contents)).toEqual([
    { code: '007', name: 'Crème, pâle', lab: [90.5, -1.25, 12], reflectance: null }
  ]);
});

test.each([(nm) => `R${nm}`, (nm) => `${nm} nm`])('computes Lab from a spectrum', (title) => {
  const [{ lab, reflectance }] = read(flat(0.125, title));
  expect(reflectance).toEqual(Array(31).fill(0.125));
  // 116 · ∛0.125 − 16
  expect(lab.map(Math.abs)).toEqual([42, 0, 0]);
});

test.each([
  ['', 'No row of column titles has a "name" column'],
  ['name,L,a\nRed,50,60', 'The column "b" is missing'],
  ['name,L,a,b,R,G,B\nRed,50,60,40,200,0,0', 'Two columns are called "b"'],
  ['name,L,a,b\nRed,50,,40', 'Row 2 has "" under a'],
  ['name,L,a,b\n\nRed,0x10,1,2', 'Row 3 has "0x10" under L'],
  ['name,L,a,b\nRed,50,5,60,1,40,2', 'Row 2 has more cells than there are columns'],
  ['name,L,a,b\nRed,500,60,40', 'Row 2 needs an L from 0 to 108'],
  ['name,L,a,b\n,50,60,40', 'Row 2 needs a name'],
  ['name,L,a,b\nRed,50,60,40\nTotal,50,60,40', 'Row 3 is called "Total"'],
  ['name,L,a,b\n"Red,50,60,40', 'Row 2: Quoted field unterminated'],
  [flat(12.5), 'Row 2 needs 31 reflectances from 0 to 1.2 (fractions, not percent)'],
  [flat(0.5).replace('R550', 'R555'), 'The column "R550" is missing'],
  [Buffer.from('name,L,a,b\nCrème,90,1,12', 'latin1'), 'not UTF-8']
])('refuses bad file %#', (contents, message) => {
  expect(() => read(contents)).toThrow(message);
});
