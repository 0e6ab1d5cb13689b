import { useSession } from '../api/session-store';
import { isApproved, isRequest } from '../features/units/memberships';
import { useMe } from '../features/units/use-me';

type AccountStage = 'signed_out' | 'loading' | 'unlinked' | 'waiting' | 'member';

/** What the user has, which decides the screens that they can reach. */
export function useAccountStage(): AccountStage {
  const session = useSession();
  const memberships = useMe().data?.memberships;
  if (!session) return 'signed_out';
  if (!memberships) return 'loading';
  if (memberships.some(isApproved)) return 'member';
  return memberships.some(isRequest) ? 'waiting' : 'unlinked';
}
