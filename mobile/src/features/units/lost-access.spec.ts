import { randomUUID } from 'node:crypto';
import { createMembership, USER_ID } from '@foyerkey/dev-mobile/testing/fixtures';
import { listLostAccess } from './lost-access';

const approved = createMembership();
const pending = createMembership({ status: 'pending' });
const removed = createMembership({ status: 'removed' });
const left = createMembership({ status: 'removed', decidedBy: USER_ID });
const approvedElsewhere = createMembership({ unitId: randomUUID() });

it.each([
  ['a removal', [approved], [removed], ['removed']],
  ['an approval and a removal between two polls', [pending], [removed], ['removed']],
  ['a dropped request', [pending], [], ['request_dropped']],
  ['leaving', [approved], [left], []],
  ['a removal that was already reported', [removed], [removed], []],
  ['an approval', [pending], [approved], []],
  ['signing in after removal from the only unit', undefined, [removed], ['removed']],
  ['signing in after leaving', undefined, [left], []],
  ['signing in with another unit', undefined, [removed, approvedElsewhere], []],
])('handles %s', (_description, previous, current, expectedReasons) => {
  expect(listLostAccess(previous, current).map(({ reason }) => reason)).toEqual(expectedReasons);
});
