import type { Member } from '@foyerkey/protocol';
import UserPlus from 'lucide-react-native/icons/user-plus';
import UserX from 'lucide-react-native/icons/user-x';
import Users from 'lucide-react-native/icons/users';
import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ApiMutation } from '../../api/use-api-mutation';
import { AppText } from '../../components/app-text';
import { Button } from '../../components/button';
import { ButtonRow } from '../../components/button-row';
import { RowGroup } from '../../components/card';
import { ListRow } from '../../components/list-row';
import { StatusLine } from '../../components/status-line';
import { formatDayAndTime, formatNames, formatVerificationCode } from '../../format';
import { SPACING } from '../../theme';
import { formatApartment } from './apartment-number';
import type { RequestDecision } from './use-request-decision';

function describeOccupants(occupants: Member[]): string {
  if (occupants.length === 0) return 'Nobody is approved for this apartment yet';
  return `Already approved for this apartment: ${formatNames(occupants.map(({ displayName }) => displayName))}`;
}

interface RequestCardProps {
  /** A pending or rejected membership. */
  request: Member;
  occupants: Member[];
  decision: ApiMutation<RequestDecision>;
}

export function RequestCard({ request, occupants, decision }: RequestCardProps): ReactNode {
  const isPending = request.status === 'pending';

  function getButtonProps(label: string, status: RequestDecision['status']): ComponentProps<typeof Button> {
    const { pendingVariables, isDisabled, mutate } = decision;
    return {
      label,
      accessibilityLabel: `${label} ${request.displayName}`,
      isLoading: pendingVariables?.request.id === request.id && pendingVariables.status === status,
      isDisabled,
      onPress: () => mutate({ request, status }),
    };
  }

  return (
    <View testID="request-card" style={styles.card}>
      <RowGroup>
        <ListRow
          icon={isPending ? UserPlus : UserX}
          tone={isPending ? 'primary' : 'textSecondary'}
          title={request.displayName}
          time={formatDayAndTime(request.requestedAt)}
          subtitle={request.email}
        >
          <AppText variant="label">{formatApartment(request.apartmentNumber)}</AppText>
        </ListRow>
        <View style={styles.body}>
          <StatusLine icon={Users} text={describeOccupants(occupants)} />
          <View accessible style={styles.verification}>
            <View style={styles.verificationLabel}>
              <AppText variant="label">Verification code</AppText>
              <AppText variant="caption" color="textSecondary">
                Compare in person
              </AppText>
            </View>
            <AppText variant="title" color="primary" style={styles.code}>
              {formatVerificationCode(request.verificationCode)}
            </AppText>
          </View>
          <ButtonRow>
            {isPending && <Button {...getButtonProps('Reject', 'rejected')} variant="outlined" tone="error" />}
            <Button {...getButtonProps('Approve', 'approved')} variant={isPending ? 'filled' : 'outlined'} />
          </ButtonRow>
        </View>
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: SPACING.medium, paddingBottom: SPACING.small },
  body: { gap: SPACING.medium, padding: SPACING.medium },
  verification: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.small,
  },
  verificationLabel: { maxWidth: '100%' },
  code: { letterSpacing: 0.5, fontVariant: ['tabular-nums'] },
});
