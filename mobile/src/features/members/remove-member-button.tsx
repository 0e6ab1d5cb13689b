import { type Member, routes, type Tag } from '@foyerkey/protocol';
import { type ReactNode, useState } from 'react';
import { callRoute } from '../../api/client';
import { refreshResource } from '../../api/query-client';
import { useApiMutation } from '../../api/use-api-mutation';
import { Button } from '../../components/button';
import { showToast } from '../../components/toast-store';
import type { MemberProps } from './member-props';
import { formatHeldTags, RemoveMemberDialog } from './remove-member-dialog';

interface Removal {
  keepTags: boolean;
  tagCount: number;
}

async function fetchHeldTags({ unitId, userId }: Member): Promise<Tag[]> {
  const { tags } = await callRoute(routes.listTags, { params: { unitId } });
  return tags.filter(({ holderUserId, syncStatus }) => holderUserId === userId && syncStatus !== 'remove_pending');
}

function describeTagOutcome({ keepTags, tagCount }: Removal): string | undefined {
  if (tagCount === 0) return undefined;
  const tags = formatHeldTags(tagCount);
  return keepTags ? `Review their ${tags} in Tags.` : `Their ${tags} will stay in Tags until the door confirms.`;
}

export function RemoveMemberButton({ member, unit }: MemberProps): ReactNode {
  const [heldTags, setHeldTags] = useState<Tag[] | null>(null);
  // Fetched at the tap, so that the confirmation omits no tag that a cached list lacks.
  const preview = useApiMutation({ mutationFn: fetchHeldTags, onSuccess: (tags) => setHeldTags(tags) });
  const removal = useApiMutation({
    mutationFn: ({ keepTags }: Removal) =>
      callRoute(routes.deleteMembership, {
        params: { membershipId: member.id },
        query: { keepTags: String(keepTags) },
      }),
    onSuccess: (_response, variables) => {
      showToast({ tone: 'success', message: `${member.displayName} removed.`, detail: describeTagOutcome(variables) });
      return Promise.all([refreshResource(unit.id, 'members'), refreshResource(unit.id, 'tags')]);
    },
  });

  return (
    <>
      <Button
        label="Remove"
        accessibilityLabel={`Remove ${member.displayName}`}
        variant="outlined"
        tone="error"
        isLoading={preview.isPending || removal.isPending}
        isDisabled={removal.isDisabled}
        onPress={() => preview.mutate(member)}
      />
      {heldTags && (
        <RemoveMemberDialog
          member={member}
          unit={unit}
          heldTags={heldTags}
          onConfirm={(keepTags) => removal.mutate({ keepTags, tagCount: heldTags.length })}
          onDismiss={() => setHeldTags(null)}
        />
      )}
    </>
  );
}
