import { readFileSync } from 'node:fs';
import { serverToUnitFrameSchema, UNIT_CLOSE_CODES, UNIT_EVENT_TYPES, unitFrameSchema } from '@foyerkey/protocol';
import { describe, expect, it } from 'vitest';
import { UnitStorage } from './unit-storage';

const documentText = readFileSync(new URL('../../docs/unit-protocol.md', import.meta.url), 'utf8');
// The word after a code block's language names the frame's sender.
const examples = [...documentText.matchAll(/```json ?(\w*)\n(.*?)```/gs)].map(([, sender, text]) => ({
  sender,
  frame: JSON.parse(text),
}));
const schemaBySender = { unit: unitFrameSchema, server: serverToUnitFrameSchema };

const listVariants = (schema) => schema.options?.flatMap(listVariants) ?? [schema];
const findFrame = (isMatch) => examples.map(({ frame }) => frame).find(isMatch);

describe('docs/unit-protocol.md', () => {
  it.each(examples)('has a valid $frame.type example from the $sender', ({ sender, frame }) => {
    expect(schemaBySender[sender].parse(frame)).toEqual(frame);
  });

  it('has an example of every frame', () => {
    const missingVariants = Object.values(schemaBySender)
      .flatMap(listVariants)
      .filter((variant) => !findFrame((frame) => variant.safeParse(frame).success));
    expect(missingVariants.map(({ shape }) => shape.type.value)).toEqual([]);
  });

  it.each([...UNIT_EVENT_TYPES, ...Object.values(UNIT_CLOSE_CODES)])('has a table row for %s', (name) => {
    expect(documentText).toMatch(new RegExp(`^\\| \`?${name}\`? +\\|`, 'm'));
  });

  it('gives the hashes of the empty list and of the example list', () => {
    const { commandId, uids } = findFrame(({ kind }) => kind === 'sync_tags');
    const result = findFrame((frame) => frame.type === 'command_result' && frame.commandId === commandId);
    expect(result.tagListHash).toBe(new UnitStorage({ uids }).getTagListHash());
    expect(findFrame(({ type }) => type === 'hello').tagListHash).toBe(new UnitStorage().getTagListHash());
  });
});
