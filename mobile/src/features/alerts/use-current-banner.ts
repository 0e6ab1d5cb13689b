import { type BannerAlert, useAlertBannerStore } from './alert-banner-store';
import { useApprovedMemberships } from './use-approved-memberships';

export interface Banner extends BannerAlert {
  unitLabel: string;
}

/** The first queued alert of a unit that the user still has access to. */
export function useCurrentBanner(): Banner | undefined {
  const memberships = useApprovedMemberships();
  return useAlertBannerStore((state) => state.queue).flatMap((alert) => {
    const unit = memberships.find(({ unitId }) => unitId === alert.unitId)?.unit;
    return unit ? { ...alert, unitLabel: unit.label } : [];
  })[0];
}
