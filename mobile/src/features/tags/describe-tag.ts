import type { Tag } from '@foyerkey/protocol';
import { formatDayInSentence, formatNames, formatTime } from '../../format';
import { formatApartment } from '../members/apartment-number';
import type { Holder } from './form/tag-fields';

export function describeHolder(holder: Holder | null): string {
  return holder ? `${holder.displayName} · ${formatApartment(holder.apartmentNumber)}` : 'No holder';
}

export function describeLastUse({ lastUsedAt }: Tag): string {
  return lastUsedAt ? `Last used ${formatDayInSentence(lastUsedAt)} at ${formatTime(lastUsedAt)}` : 'Never used';
}

/** Says what the door does while it has not confirmed `tags`, the worst consequence first. */
export function describeUnsyncedTags(tags: Tag[]): string {
  const listLabels = (status: Tag['syncStatus']): string[] =>
    tags.filter(({ syncStatus }) => syncStatus === status).map(({ label }) => label);
  const removedLabels = listLabels('remove_pending');
  const addedLabels = listLabels('add_pending');
  const sentences = [
    removedLabels.length > 0 && `It still accepts ${formatNames(removedLabels)}.`,
    addedLabels.length > 0 && `It doesn't accept ${formatNames(addedLabels)} yet.`,
  ];
  return sentences.filter(Boolean).join(' ') || 'It may accept other tags than these.';
}
