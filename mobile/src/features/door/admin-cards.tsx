import { router } from 'expo-router';
import Nfc from 'lucide-react-native/icons/nfc';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactNode } from 'react';
import { AttentionCard } from '../../components/attention-card';
import { formatCount } from '../../format';
import type { MembershipProps } from '../units/unit-scope';
import { useUnitSummary } from '../units/use-unit-summary';

export function AdminCards({ membership }: MembershipProps): ReactNode {
  const { pendingRequestCount = 0, reviewTagCount = 0 } = useUnitSummary(membership.unitId).data ?? {};
  return (
    <>
      {pendingRequestCount > 0 && (
        <AttentionCard
          icon={UserPlus}
          title={`${formatCount(pendingRequestCount, 'request')} to join`}
          subtitle="Waiting for your approval"
          onPress={() => router.navigate('/members')}
        />
      )}
      {reviewTagCount > 0 && (
        <AttentionCard
          icon={Nfc}
          title={`${formatCount(reviewTagCount, 'tag')} to review`}
          subtitle={reviewTagCount === 1 ? 'It still opens the door' : 'They still open the door'}
          onPress={() => router.navigate('/tags')}
        />
      )}
    </>
  );
}
