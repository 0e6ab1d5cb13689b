import { ENROL_TIMEOUT_MS, SECOND_MS } from '@foyerkey/protocol';
import Nfc from 'lucide-react-native/icons/nfc';
import { type ReactNode, useEffect, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { getServerTimeMs } from '../../../api/server-time';
import { AppText } from '../../../components/app-text';
import { Icon } from '../../../components/icon';
import { formatCount } from '../../../format';
import { SPACING, useTheme } from '../../../theme';

const DIAMETER = 168;
const STROKE_WIDTH = 8;
const RING_RADIUS = (DIAMETER - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RING_RADIUS;
const CIRCLE_PROPS = { cx: DIAMETER / 2, cy: DIAMETER / 2, r: RING_RADIUS, strokeWidth: STROKE_WIDTH, fill: 'none' };
const TICK_INTERVAL_MS = 100;

interface CountdownRingProps {
  /** In server time. Undefined until the server has accepted the command. */
  expiresAt: string | undefined;
}

export function CountdownRing({ expiresAt }: CountdownRingProps): ReactNode {
  const { colors } = useTheme();
  const [serverTimeMs, setServerTimeMs] = useState(getServerTimeMs);
  useEffect(() => {
    const timer = setInterval(() => setServerTimeMs(getServerTimeMs()), TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  const remainingMs = expiresAt ? Math.min(ENROL_TIMEOUT_MS, Date.parse(expiresAt) - serverTimeMs) : 0;
  const remainingSeconds = Math.ceil(remainingMs / SECOND_MS);
  return (
    <View style={styles.ring}>
      <View aria-hidden style={styles.track}>
        <Svg width={DIAMETER} height={DIAMETER}>
          <Circle {...CIRCLE_PROPS} stroke={colors.border} />
          {remainingMs > 0 && (
            <Circle
              {...CIRCLE_PROPS}
              stroke={colors.primary}
              strokeLinecap="round"
              strokeDasharray={[(CIRCUMFERENCE * remainingMs) / ENROL_TIMEOUT_MS, CIRCUMFERENCE]}
            />
          )}
        </Svg>
      </View>
      {remainingMs > 0 ? (
        <View
          accessible
          role="timer"
          aria-label={`${formatCount(remainingSeconds, 'second')} left`}
          style={styles.timer}
        >
          <Icon icon={Nfc} color="primary" size={56} />
          <AppText variant="heading" maxFontSizeMultiplier={2} style={styles.seconds}>
            {`${remainingSeconds} s`}
          </AppText>
        </View>
      ) : (
        <ActivityIndicator aria-label="Waiting for the unit" size="large" color={colors.primary} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { width: DIAMETER, height: DIAMETER, alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
  // An SVG circle starts at three o'clock.
  track: { position: 'absolute', inset: 0, transform: [{ rotate: '-90deg' }] },
  timer: { alignItems: 'center', gap: SPACING.tiny },
  seconds: { fontVariant: ['tabular-nums'] },
});
