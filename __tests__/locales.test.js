import { readdirSync, readFileSync } from 'node:fs';
import en from '../locales/en.json';

test('en.json holds exactly the sentences that the app uses', () => {
  const files = ['screens', 'components', 'hooks'].flatMap((folder) =>
    readdirSync(folder).map((name) => `${folder}/${name}`)
  );
  const used = [...files, 'Navigation.js'].flatMap((file) =>
    [...readFileSync(file, 'utf8').matchAll(/\bt\(\s*'([^']+)'/g)].map(([, key]) => key)
  );
  const listed = Object.keys(en).map((key) => key.replace(/_one$/, ''));
  expect(new Set(listed)).toEqual(new Set(used));
});
