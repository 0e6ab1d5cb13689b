import { router } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import Hourglass from 'lucide-react-native/icons/hourglass';
import ScanQrCode from 'lucide-react-native/icons/scan-qr-code';
import type { ReactNode } from 'react';
import { Button } from '../../components/button';
import { RowGroup } from '../../components/card';
import { FactRow } from '../../components/fact-row';
import { Screen } from '../../components/screen';
import { EmptyState } from '../../components/states';
import { useAnnouncement } from '../../components/use-announcement';
import { formatDayAndTime } from '../../format';
import type { MembershipProps } from '../units/unit-scope';
import { useMe } from '../units/use-me';
import { CancelRequestButton } from './cancel-request-button';
import { VerificationCodeCard } from './verification-code-card';

interface RequestViewProps extends MembershipProps {
  header: ReactNode;
}

/** A waiting or rejected request to join. */
export function RequestView({ membership, header }: RequestViewProps): ReactNode {
  const { refetch } = useMe();
  const { status, unit, verificationCode, apartmentNumber, requestedAt } = membership;
  const isRejected = status === 'rejected';
  useAnnouncement(isRejected ? 'Rejected' : undefined);
  const footer = isRejected ? (
    <Button label="Scan another" icon={ScanQrCode} onPress={() => router.push('/link-another')} />
  ) : (
    <CancelRequestButton key={membership.id} membership={membership} />
  );

  return (
    <Screen header={header} footer={footer} onRefresh={refetch}>
      {isRejected ? (
        <EmptyState
          icon={Ban}
          tone="error"
          title="Rejected"
          message={`The administrator of ${unit.label} turned down your request. If that's a mistake, they can still approve it.`}
        />
      ) : (
        <>
          <EmptyState
            icon={Hourglass}
            tone="primary"
            title="Waiting for approval"
            message="You can open the door as soon as the administrator approves your request."
          />
          <VerificationCodeCard code={verificationCode} />
        </>
      )}
      <RowGroup>
        <FactRow name="Apartment" value={apartmentNumber} />
        <FactRow name="Requested" value={formatDayAndTime(requestedAt)} />
      </RowGroup>
    </Screen>
  );
}
