import { routes } from '@foyerkey/protocol';
import { router } from 'expo-router';
import Building from 'lucide-react-native/icons/building';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Pencil from 'lucide-react-native/icons/pencil';
import { type ReactNode, useState } from 'react';
import { callRoute } from '../../api/client';
import { refreshResource } from '../../api/query-client';
import { useApiMutation } from '../../api/use-api-mutation';
import { ConfirmDialog } from '../../components/confirm-dialog';
import { ListRow } from '../../components/list-row';
import { Section } from '../../components/section';
import { showToast } from '../../components/toast-store';
import { formatApartment } from '../members/apartment-number';
import { ROLE_NAMES } from '../units/memberships';
import type { MembershipProps } from '../units/unit-scope';
import { describeLeaving, type LeavingDescription } from './describe-leaving';

export function UnitSection({ membership }: MembershipProps): ReactNode {
  const { id, unit, role, apartmentNumber } = membership;
  const [leaving, setLeaving] = useState<LeavingDescription | null>(null);
  // Fetched at the tap, since a confirmation must not state consequences from a stale summary.
  const preview = useApiMutation({
    mutationFn: () => callRoute(routes.getUnitSummary, { params: { unitId: unit.id } }),
    onSuccess: ({ summary }) => setLeaving(describeLeaving(membership, summary)),
  });
  const leave = useApiMutation({
    mutationFn: () => callRoute(routes.deleteMembership, { params: { membershipId: id } }),
    onSuccess: async () => {
      await refreshResource(unit.id, 'me');
      showToast({ tone: 'success', message: `You left ${unit.label}.` });
    },
  });

  return (
    <>
      <Section title={unit.label}>
        <ListRow
          icon={Building}
          tone="textSecondary"
          title={ROLE_NAMES[role]}
          subtitle={formatApartment(apartmentNumber)}
        />
        {role === 'admin' && (
          <ListRow
            icon={Pencil}
            tone="textSecondary"
            title="Rename unit"
            hasChevron
            isDisabled={leave.isDisabled}
            onPress={() => router.push('/rename-unit')}
          />
        )}
        <ListRow
          icon={DoorOpen}
          tone="error"
          title="Leave unit"
          isDisabled={preview.isDisabled || leave.isDisabled}
          onPress={preview.mutate}
        />
      </Section>
      {leaving && (
        <ConfirmDialog
          title={leaving.title}
          message={leaving.message}
          {...(leaving.isAllowed
            ? { confirmLabel: 'Leave unit', onConfirm: leave.mutate }
            : { confirmLabel: 'Go to Members', tone: 'primary', onConfirm: () => router.navigate('/members') })}
          onDismiss={() => setLeaving(null)}
        />
      )}
    </>
  );
}
