import { z } from 'zod';
import { generateUuid } from './generate-uuid';

it('returns distinct version 4 UUIDs', () => {
  const uuids = z.array(z.uuidv4()).parse(Array.from({ length: 1_000 }, generateUuid));

  expect(new Set(uuids).size).toBe(1_000);
});
