import { routes, type Tag } from '@foyerkey/protocol';
import { getErrorCode } from '../../api/api-error';
import { callRoute } from '../../api/client';
import { refreshResource } from '../../api/query-client';
import { type ApiMutation, useApiMutation } from '../../api/use-api-mutation';
import { waitForDoubleTapTimeout } from '../../components/double-tap';
import { showToast } from '../../components/toast-store';

async function removeTag({ id, unitId }: Tag): Promise<void> {
  try {
    await callRoute(routes.removeTag, { params: { unitId, tagId: id } });
  } catch (error) {
    // A retry after a lost response finds the tag gone.
    if (getErrorCode(error) !== 'not_found') throw error;
  }
}

export function useTagRemoval(): ApiMutation<Tag> {
  return useApiMutation({
    mutationFn: removeTag,
    onSuccess: (_response, { unitId, label }) => {
      // Never "removed": the server's answer does not mean that the unit has the new list.
      showToast({ tone: 'success', message: `Removing ${label}.`, detail: 'It stays listed until the door confirms.' });
      return refreshResource(unitId, 'tags');
    },
  });
}

/** Keeps a tag that needs review. */
export function useTagRetention(): ApiMutation<Tag> {
  return useApiMutation({
    mutationFn: ({ id, unitId }: Tag) =>
      callRoute(routes.updateTag, { params: { unitId, tagId: id }, body: { needsReview: false } }),
    onSuccess: async (_response, { unitId, label }) => {
      showToast({ tone: 'success', message: `${label} kept.` });
      await refreshResource(unitId, 'tags');
      await waitForDoubleTapTimeout();
    },
  });
}
