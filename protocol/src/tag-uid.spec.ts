import { expect, test } from 'vitest';
import { getTagUidError, maskTagUid, parseTagUid } from './tag-uid';

test.each(['04A1B2C3', '04:a1:b2:c3', '04-A1-b2-C3', ' 04 a1 b2 c3 '])('parseTagUid normalizes %j', (text) => {
  expect(parseTagUid(text)).toBe('04A1B2C3');
});

test.each(['', '::', '04A1B2CG', '0x04A1B2'])('parseTagUid returns null for %j', (text) => {
  expect(parseTagUid(text)).toBeNull();
});

test.each([
  ['ED0BA996', null, '••••••96'],
  ['04A1B2C3D4E5F6', null, '••••••••••E5F6'],
  ['08A1B2C3D4E5F6', null, '••••••••••E5F6'],
  ['08A1B2C3', 'tag_uid_random', '••••••C3'],
  ['04A1', 'tag_uid_unsupported', '••••'],
  ['04A1B2C3D4E5F6071829', 'tag_uid_unsupported', '••••••••••••••••1829'],
])('uid %s has the error %s and the mask %s', (uid, expectedError, expectedMask) => {
  expect([getTagUidError(uid), maskTagUid(uid)]).toEqual([expectedError, expectedMask]);
});
