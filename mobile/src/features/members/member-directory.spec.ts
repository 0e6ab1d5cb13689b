import { createMember } from '@foyerkey/dev-mobile/testing/fixtures';
import fc from 'fast-check';
import { createMemberDirectory, listOccupants, searchMembers } from './member-directory';

const PARAMETERS = { seed: 12, numRuns: 200 };

it('lists each member once, sorted by apartment, and only approved members as occupants', () => {
  const memberArbitrary = fc
    .record({ status: fc.constantFrom('pending', 'approved', 'rejected'), apartmentNumber: fc.nat(12).map(String) })
    .map((fields) => createMember('Member', fields));
  fc.assert(
    fc.property(fc.array(memberArbitrary, { maxLength: 30 }), (members) => {
      const directory = createMemberDirectory(members);
      const { pending, approved, rejected } = directory;
      const expectedApproved = members.filter(({ status }) => status === 'approved');
      expectedApproved.sort((left, right) => left.apartmentNumber - right.apartmentNumber);

      expect(approved).toEqual(expectedApproved);
      expect(pending).toEqual(members.filter(({ status }) => status === 'pending'));
      expect(rejected).toHaveLength(members.length - pending.length - approved.length);
      for (const request of pending) {
        const expectedOccupants = approved.filter(({ apartmentNumber }) => apartmentNumber === request.apartmentNumber);
        expect(listOccupants(directory, request)).toEqual(expectedOccupants);
      }
    }),
    PARAMETERS,
  );
});

it('finds a member at every keystroke of their name or apartment', () => {
  const textArbitrary = fc.oneof(fc.string({ unit: 'grapheme' }), fc.constantFrom('ΚΩΣΤΑΣ', 'Flat 3', 'No Name'));
  fc.assert(
    fc.property(textArbitrary, textArbitrary, fc.nat(10), (displayName, apartmentNumber, length) => {
      const members = [createMember(displayName, { apartmentNumber })];
      for (const text of [displayName, apartmentNumber]) {
        expect(searchMembers(members, [...text].slice(0, length).join(''))).toEqual(members);
      }
    }),
    PARAMETERS,
  );
});

it.each([
  ['  ', ["Zoë O'Neil", 'Ben Okafor']],
  ['ONEIL zoe', ["Zoë O'Neil"]],
  ['12b', ["Zoë O'Neil"]],
  ['apartment 7', ['Ben Okafor']],
  ['ben 12', []],
  ['.*x', []],
])('searches for "%s"', (searchText, expectedNames) => {
  const members = [
    createMember("Zoë O'Neil", { apartmentNumber: '12 - B' }),
    createMember('Ben Okafor', { apartmentNumber: '7' }),
  ];
  expect(searchMembers(members, searchText).map(({ displayName }) => displayName)).toEqual(expectedNames);
});
