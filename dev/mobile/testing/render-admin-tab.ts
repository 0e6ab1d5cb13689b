import type { Member, Tag } from '@foyerkey/protocol';
import { fakeApi } from './fake-api';
import { createMember, createMembership } from './fixtures';
import { renderApp, type ServerState } from './render-app';

/** What the member and tag lists answer. A test may change it at any time. */
interface AdminLists {
  /** Without the admin, who is always listed. */
  members: Member[];
  tags: Tag[];
  isSynced: boolean;
}

/** Renders the app as the admin Ada Novak of apartment 12B, on the tab at `url`. */
export async function renderAdminTab(
  url: '/members' | '/tags',
  { isUnitOnline = true, ...overrides }: Partial<AdminLists> & { isUnitOnline?: boolean } = {},
): Promise<{ lists: AdminLists; serverState: ServerState }> {
  const membership = createMembership({ role: 'admin', unit: { online: isUnitOnline } });
  const admin = createMember('Ada Novak', membership);
  const lists: AdminLists = { members: [], tags: [], isSynced: true, ...overrides };
  fakeApi.setHandler('listMembers', () => ({ members: [admin, ...lists.members] }));
  fakeApi.setHandler('listTags', () => lists);
  return { lists, serverState: await renderApp({ url, memberships: [membership] }) };
}
