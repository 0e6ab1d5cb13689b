import { usePathname } from 'expo-router';
import { type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '../../components/use-announcement';
import { playHaptic } from '../../haptics';
import { RADIUS, SPACING } from '../../theme';
import { EVENT_APPEARANCES } from '../history/describe-event';
import { AlertBanner } from './alert-banner';
import { dismissBanner } from './alert-banner-store';
import { useAlertDetail } from './use-alert-detail';
import type { Banner } from './use-current-banner';

/** Signals a new alert, and floats its banner until it is opened or dismissed, or somebody acknowledges the alert. */
export function AlertOverlay(banner: Banner): ReactNode {
  const { type, unitId, eventId, unitLabel } = banner;
  const insets = useSafeAreaInsets();
  const isAcknowledged = Boolean(useAlertDetail(unitId, eventId).data?.event.acknowledgedAt);

  useAnnouncement(`${EVENT_APPEARANCES[type].title}, ${unitLabel}`);
  useEffect(() => playHaptic('Warning'), []);
  useEffect(() => {
    if (isAcknowledged) dismissBanner(eventId);
  }, [isAcknowledged, eventId]);

  // Home puts the banner among its cards, since an overlay would hide which door the button opens.
  if (usePathname() === '/home') return null;
  return (
    <View style={[styles.overlay, { top: insets.top }]}>
      <AlertBanner {...banner} />
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    start: 0,
    end: 0,
    margin: SPACING.small,
    borderRadius: RADIUS.card,
    boxShadow: '0 6px 20px #00000059',
  },
});
