import { router } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { AppText } from '../../components/app-text';
import { IconButton } from '../../components/button';
import { Icon } from '../../components/icon';
import { useHasRoomForIcon } from '../../components/list-row';
import { formatDayAndTime } from '../../format';
import { RADIUS, SPACING, useTheme } from '../../theme';
import { EVENT_APPEARANCES } from '../history/describe-event';
import { dismissBanner } from './alert-banner-store';
import { getAlertHref } from './alert-href';
import { useAlertDetail } from './use-alert-detail';
import type { Banner } from './use-current-banner';

export function AlertBanner(banner: Banner): ReactNode {
  const { type, unitId, eventId, unitLabel } = banner;
  const { colors } = useTheme();
  const hasRoomForIcon = useHasRoomForIcon();
  const { occurredAt } = useAlertDetail(unitId, eventId).data?.event ?? banner;
  const { icon, title } = EVENT_APPEARANCES[type];
  return (
    <View testID="alert-banner" role="alert" style={[styles.banner, { backgroundColor: colors.error }]}>
      <TouchableRipple
        role="button"
        accessibilityHint="Shows the alert's details"
        borderless
        rippleColor={`${colors.onPrimary}33`}
        onPress={() => router.push(getAlertHref(unitId, eventId))}
        style={styles.target}
      >
        <View style={styles.content}>
          {hasRoomForIcon && <Icon icon={icon} color="onPrimary" size={24} />}
          <View style={styles.lines}>
            <AppText variant="strong" color="onPrimary">
              {title}
            </AppText>
            <View style={styles.details}>
              <AppText variant="label" color="onPrimary" numberOfLines={1}>
                {unitLabel}
              </AppText>
              {occurredAt ? (
                <AppText variant="caption" color="onPrimary">
                  {formatDayAndTime(occurredAt)}
                </AppText>
              ) : null}
            </View>
          </View>
        </View>
      </TouchableRipple>
      <IconButton icon={X} label="Dismiss alert" color="onPrimary" onPress={() => dismissBanner(eventId)} />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', alignItems: 'center', borderRadius: RADIUS.card },
  target: { flex: 1, borderRadius: RADIUS.card },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.small,
    minHeight: 68,
    paddingStart: SPACING.small + SPACING.tiny,
    paddingVertical: SPACING.small,
  },
  lines: { flex: 1 },
  details: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.small },
});
