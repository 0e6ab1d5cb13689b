import type { ReactNode } from 'react';
import { Button } from '../../components/button';
import { Dialog } from '../../components/dialog';
import type { LostAccess } from './lost-access';
import { dismissLostAccess, useUnitStore } from './unit-store';

function describeLostAccess({ reason, unitLabel }: LostAccess): { title: string; message: string } {
  if (reason === 'removed') {
    return {
      title: `You no longer have access to ${unitLabel}`,
      message: "The administrator removed you. If that's a mistake, talk to them and scan the unit's QR code again.",
    };
  }
  return {
    title: `Your request to join ${unitLabel} has ended`,
    message:
      "The administrator left, or the request was cancelled on another phone. Scan the unit's QR code to start again.",
  };
}

export function LostAccessDialog(): ReactNode {
  const lostAccess = useUnitStore((state) => state.lostAccessQueue[0]);
  if (!lostAccess) return null;
  return (
    <Dialog {...describeLostAccess(lostAccess)} onDismiss={dismissLostAccess}>
      <Button label="OK" onPress={dismissLostAccess} />
    </Dialog>
  );
}
