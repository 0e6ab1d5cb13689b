import { isAlertType, type OwnMembership, type PushData } from '@foyerkey/protocol';
import { router, usePathname } from 'expo-router';
import { useEffect } from 'react';
import { showToast } from '../../components/toast-store';
import { selectUnit } from '../units/unit-store';
import { useMe, useSelectedMembership } from '../units/use-me';
import { getAlertHref } from './alert-href';
import { showTab } from './show-tab';
import { useApprovedMembership } from './use-approved-memberships';

export interface PushTap {
  data: PushData;
  tappedAtMs: number;
}

/** A member is redirected from these paths to Home, which would replace a screen opened meanwhile. */
const REDIRECTING_PATHS = ['/', '/welcome', '/link', '/waiting'];
const TAB_PATHS = { member_request: '/members', tag_review: '/tags', test_alert: '/settings' } as const;

/** Returns the user's words for why the push's screen is closed to them, or undefined when it is open. */
function describeRefusal({ type }: PushData, membership: OwnMembership | undefined): string | undefined {
  if (!membership) return "That notification is for a unit that you don't have access to.";
  const isForAdmin = type === 'member_request' || type === 'tag_review';
  if (isForAdmin && membership.role !== 'admin') return `You're not the administrator of ${membership.unit.label}.`;
  return undefined;
}

function showPushScreen({ type, unitId, eventId }: PushData, pathname: string): void {
  if (!isAlertType(type)) showTab(TAB_PATHS[type]);
  else if (eventId && !pathname.endsWith(eventId)) router.push(getAlertHref(unitId, eventId));
}

interface PushNavigatorProps extends PushTap {
  onFinish: () => void;
}

/** Opens the screen of a tapped push. It stays mounted through a cold start or a sign-in, until it can. */
export function PushNavigator({ data, tappedAtMs, onFinish }: PushNavigatorProps): null {
  const pathname = usePathname();
  const refusal = describeRefusal(data, useApprovedMembership(data.unitId));
  const isUnitSelected = useSelectedMembership()?.unitId === data.unitId;
  // The stored memberships can predate an approval or a transfer, so only a newer answer can refuse.
  const isRefusalFinal = useMe().dataUpdatedAt >= tappedAtMs;

  useEffect(() => {
    if (refusal) {
      if (!isRefusalFinal) return;
      showToast({ tone: 'error', message: refusal });
      onFinish();
    } else if (!isUnitSelected) {
      // The admin's tabs exist only after the render that this causes.
      selectUnit(data.unitId);
    } else if (!REDIRECTING_PATHS.includes(pathname)) {
      showPushScreen(data, pathname);
      onFinish();
    }
  }, [data, pathname, refusal, isRefusalFinal, isUnitSelected, onFinish]);

  return null;
}
