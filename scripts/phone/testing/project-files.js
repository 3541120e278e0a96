import { readFileSync } from 'node:fs';

export const read = path => readFileSync(path, 'utf8');

/** The first group of each match. */
export const found = (text, pattern) =>
  [...text.matchAll(pattern)].map(match => match[1]);

export const app = JSON.parse(read('app.json'));

/** The scheme of the links that the app's navigation answers. */
export const [linkScheme] = found(
  read('src/navigation/links.ts'),
  /'(\w+):\/\/'/g,
);
