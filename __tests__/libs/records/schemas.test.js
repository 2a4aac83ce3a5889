import { deletionSchema, savedColorSchema } from '../../../libs/records/schemas.js';

const valid = {
  name: 'Wall',
  folder: '',
  isStandard: true,
  toleranceDE: '1',
  toleranceFormula: 'dE94',
  note: '',
  photo: null
};
const accepts = (fields) => savedColorSchema.safeParse({ ...valid, ...fields }).success;

test.each([
  ['name', 60],
  ['folder', 40],
  ['note', 500]
])('a %s holds %d characters, emoji too', (field, limit) => {
  expect(accepts({ [field]: ` ${'🎨'.repeat(limit)} ` })).toBe(true);
  expect(accepts({ [field]: 'x'.repeat(limit + 1) })).toBe(false);
});

test('a name of spaces is no name', () => {
  expect(accepts({ name: '  ' })).toBe(false);
});

test('a tolerance runs from 0.1 to 10', () => {
  const typed = ['0,1', '10', '0.09', '10.01', '', 'one'];
  expect(typed.map((toleranceDE) => accepts({ toleranceDE }))).toEqual([
    true,
    true,
    false,
    false,
    false,
    false
  ]);
});

test('only DELETE confirms a deletion', () => {
  const confirms = (confirmation) => deletionSchema.safeParse({ confirmation }).success;
  expect(['DELETE ', 'delete', ''].map(confirms)).toEqual([true, false, false]);
});
