import { useFocusEffect, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useCallback } from 'react';
import { goBack, Header } from '../../components/header';
import { isRequest } from '../units/memberships';
import { selectUnit } from '../units/unit-store';
import { useMembership } from '../units/use-me';
import { RequestView } from './request-view';

/** A request at one unit, on top of the tabs of another. It closes once the request is approved or gone. */
export function RequestScreen(): ReactNode {
  const { unitId } = useLocalSearchParams<{ unitId: string }>();
  const membership = useMembership(unitId);
  const isApproved = membership?.status === 'approved';
  const isOpen = membership !== undefined && isRequest(membership);

  useFocusEffect(
    useCallback(() => {
      if (isApproved) selectUnit(unitId);
      if (!isOpen) goBack();
    }, [isApproved, isOpen, unitId]),
  );

  return (
    isOpen && <RequestView membership={membership} header={<Header title={membership.unit.label} onBack={goBack} />} />
  );
}
