import { readdirSync, readFileSync } from 'node:fs';
import en from '../locales/en.json';

const NOT_THE_PRODUCT = /^(\.|__tests__$|node_modules$|dist$|coverage$|scripts$|android$|ios$)/;

const sourceFiles = () =>
  readdirSync('.', { withFileTypes: true })
    .filter(({ name }) => !NOT_THE_PRODUCT.test(name))
    .flatMap((entry) =>
      entry.isDirectory()
        ? readdirSync(entry.name, { recursive: true }).map((name) => `${entry.name}/${name}`)
        : entry.name
    )
    .filter((path) => path.endsWith('.js'));

test('en.json holds exactly the sentences that the app uses', () => {
  const used = sourceFiles().flatMap((file) =>
    [...readFileSync(file, 'utf8').matchAll(/\bt\(\s*(?:'([^']+)'|"([^"]+)")/g)].map(
      ([, single, double]) => single ?? double
    )
  );
  const listed = Object.keys(en).map((key) => key.replace(/_one$/, ''));
  expect(new Set(listed)).toEqual(new Set(used));
});
