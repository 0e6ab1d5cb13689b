import { createEvent } from '@foyerkey/dev-mobile/testing/fixtures';
import { EVENT_TYPES } from '@foyerkey/protocol';
import fc from 'fast-check';
import { describeEvent } from './describe-event';

it('gives each event type its own icon and title', () => {
  const descriptions = EVENT_TYPES.map((type) => describeEvent(createEvent({ type })));

  expect(new Set(descriptions.map(({ icon }) => icon)).size).toBe(EVENT_TYPES.length);
  expect(new Set(descriptions.map(({ title }) => title)).size).toBe(EVENT_TYPES.length);
});

it('writes a whole sentence, whichever fields are null', () => {
  const name = fc.constantFrom('Name', null);
  const fields = fc.record({
    type: fc.constantFrom(...EVENT_TYPES),
    actorName: name,
    subjectName: name,
    tagLabel: name,
    meta: fc.record({ isSelfInitiated: fc.boolean() }),
  });
  fc.assert(
    fc.property(fields, (overrides) => {
      const { sentence } = describeEvent(createEvent(overrides));
      expect(sentence).toMatch(/^[A-Z].*\.$/);
      expect(sentence).not.toMatch(/null|undefined|_| An? /);
    }),
    { seed: 3, numRuns: 1_000 },
  );
});

it.each([
  [{ type: 'remote_open', actorName: 'Deleted user' }, 'Deleted user opened the door.'],
  [{ type: 'tag_open', actorName: 'Ada', tagLabel: 'Blue fob' }, 'Ada used Blue fob.'],
  [{ type: 'tag_denied', subjectName: 'Ben', tagLabel: 'Blue fob' }, 'Blue fob (Ben) was refused.'],
  [{ type: 'member_approved', actorName: 'Ada', subjectName: 'Ben' }, 'Ada approved Ben.'],
  [{ type: 'member_removed', actorName: 'Ben', subjectName: 'Ben', meta: { isSelfInitiated: true } }, 'Ben left.'],
])('describes %j', (overrides, expectedSentence) => {
  expect(describeEvent(createEvent(overrides)).sentence).toBe(expectedSentence);
});
