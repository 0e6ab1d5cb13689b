import { routes } from '@foyerkey/protocol';
import { isRefusal } from '../../../api/api-error';
import { callRoute } from '../../../api/client';
import type { TagFields } from '../form/tag-fields';
import type { Enrolment } from './enrolment-store';

/** Saves the tag that an enrolment read. A repeated call adds no second tag, and applies its own fields to the first. */
export async function saveTag({ unitId, commandId }: Enrolment, { label, holder }: TagFields): Promise<void> {
  const body = { label, holderUserId: holder?.userId ?? null };
  try {
    await callRoute(routes.addTag, { params: { unitId }, body: { ...body, commandId } });
  } catch (error) {
    if (isRefusal(error) && error.code !== 'invalid_enrolment_status') throw error;
    // This request or an earlier one may have been saved, and its response lost.
    const { tagId } = (await callRoute(routes.getCommand, { params: { commandId } })).command;
    if (!tagId) throw error;
    await callRoute(routes.updateTag, { params: { unitId, tagId }, body });
  }
}
