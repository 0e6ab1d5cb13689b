import { expect, test } from 'vitest';
import { apartmentNumberSchema, emailSchema, newPasswordSchema } from './fields';

test('lengths count code points after trimming', () => {
  expect(apartmentNumberSchema.parse(`  ${'🏠'.repeat(200)} `)).toBe('🏠'.repeat(200));
  expect(apartmentNumberSchema.safeParse('🏠'.repeat(201)).error.issues).toMatchObject([
    { code: 'too_big', maximum: 200 },
  ]);
  expect(apartmentNumberSchema.safeParse(' \t ').error.issues).toMatchObject([{ code: 'too_small' }]);
});

test.each(['12\0B', '12\ud800'])('text %j cannot be stored and is rejected', (text) => {
  expect(apartmentNumberSchema.safeParse(text).error.issues).toMatchObject([{ code: 'invalid_format' }]);
});

test('an e-mail address ignores case and outer spaces', () => {
  expect(emailSchema.parse("  Zoë.O'Neil+Door@Example.COM ")).toBe("zoë.o'neil+door@example.com");
});

test.each(['name', 'name@example', 'a b@example.com', 'name@example,com', 'a@b@example.com'])(
  '%j is no e-mail address',
  (text) => {
    expect(emailSchema.safeParse(text).success).toBe(false);
  },
);

test('a password keeps its outer spaces', () => {
  expect(newPasswordSchema.parse(' password ')).toBe(' password ');
});
