import fc from 'fast-check';
import { expect, test } from 'vitest';
import { cleanLine, cleanParagraphs, lineSchema } from './text';

const title = lineSchema({ min: 3, max: 5 });
const FAMILY = '👨‍👩‍👧‍👦';

test('a family emoji counts as one character', () => {
  expect(title.parse(FAMILY.repeat(5))).toBe(FAMILY.repeat(5));
  expect(title.safeParse(FAMILY.repeat(6)).error.issues[0].code).toBe(
    'too_big',
  );
  expect(title.safeParse(FAMILY.repeat(2)).error.issues[0].code).toBe(
    'too_small',
  );
});

test('padding and invisible characters do not make a text long enough', () => {
  expect(title.safeParse(' a\u200B\u0000\u202E ').success).toBe(false);
});

test('endless combining marks are too long', () => {
  expect(title.safeParse(`abx${'\u0301'.repeat(500)}`).success).toBe(false);
});

test('paragraphs keep their line breaks, however they were saved', () => {
  expect(cleanParagraphs('Cash only\r\nNo early birds\r')).toBe(
    'Cash only\nNo early birds',
  );
  expect(cleanLine('Cafe\u0301 \n\u00A0table')).toBe('Café table');
});

test('cleaning gives text that a database can store, and is stable', () => {
  const anyCodeUnits = fc
    .array(fc.oneof(fc.nat(0x30), fc.nat(0xffff)))
    .map(units => String.fromCharCode(...units));
  fc.assert(
    fc.property(anyCodeUnits, text => {
      const cleaned = cleanParagraphs(text);
      expect(cleaned.isWellFormed()).toBe(true);
      expect(cleaned).not.toContain('\0');
      expect(cleanParagraphs(cleaned)).toBe(cleaned);
    }),
  );
});
