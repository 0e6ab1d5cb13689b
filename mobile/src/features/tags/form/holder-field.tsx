import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { AppText } from '../../../components/app-text';
import { Icon } from '../../../components/icon';
import { StatusLine } from '../../../components/status-line';
import { useAnnouncement } from '../../../components/use-announcement';
import { MIN_TOUCH_SIZE, RADIUS, SPACING, useTheme } from '../../../theme';
import { describeHolder } from '../describe-tag';
import type { Holder } from './tag-fields';

interface HolderFieldProps {
  holder: Holder | null;
  errorMessage?: string;
  onPress: () => void;
}

export function HolderField({ holder, errorMessage, onPress }: HolderFieldProps): ReactNode {
  const { colors } = useTheme();
  const value = describeHolder(holder);
  useAnnouncement(errorMessage);
  return (
    <View style={styles.field}>
      <AppText aria-hidden variant="label">
        Holder (optional)
      </AppText>
      <TouchableRipple
        role="button"
        aria-label={`Holder: ${value}`}
        borderless
        onPress={() => onPress()}
        style={[styles.box, { borderColor: errorMessage ? colors.error : colors.outline }]}
      >
        <View style={styles.value}>
          <AppText color={holder ? 'textPrimary' : 'textSecondary'}>{value}</AppText>
          <Icon icon={ChevronRight} />
        </View>
      </TouchableRipple>
      {errorMessage ? (
        <View role="alert">
          <StatusLine icon={CircleAlert} tone="error" text={errorMessage} />
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.tiny },
  box: { borderRadius: RADIUS.control, borderWidth: 1 },
  value: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.small,
    minHeight: MIN_TOUCH_SIZE,
    padding: SPACING.small,
    paddingStart: SPACING.medium,
  },
});
