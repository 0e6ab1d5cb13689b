import { parseQrPayload, SECOND_MS } from '@foyerkey/protocol';
import { type BarcodeScanningResult, type BarcodeSettings, CameraView } from 'expo-camera';
import Flashlight from 'lucide-react-native/icons/flashlight';
import FlashlightOff from 'lucide-react-native/icons/flashlight-off';
import { type ReactNode, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { DARK_COLORS } from '../../colors';
import { AppText } from '../../components/app-text';
import { IconButton } from '../../components/button';
import { Card } from '../../components/card';
import { useAnnouncement } from '../../components/use-announcement';
import { RADIUS, SPACING, useTheme } from '../../theme';

const SCANNER_SETTINGS: BarcodeSettings = { barcodeTypes: ['qr'] };
const FOREIGN_CODE_TEXT = "That's not a Foyerkey QR code. Try the one on the door unit.";
const FOREIGN_CODE_DURATION_MS = 4 * SECOND_MS;
const VIEWFINDER_PATH =
  'M2 22V10a8 8 0 0 1 8-8h12M78 2h12a8 8 0 0 1 8 8v12M98 78v12a8 8 0 0 1-8 8H78M22 98H10a8 8 0 0 1-8-8V78';

interface QrScannerProps {
  /** Called once, with the first unit's QR payload. */
  onScan: (qrPayload: string) => void;
  onError: () => void;
}

export function QrScanner({ onScan, onError }: QrScannerProps): ReactNode {
  const { colors } = useTheme();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [isCodeForeign, setIsCodeForeign] = useState(false);
  const hasScannedRef = useRef(false);
  const messageTimerRef = useRef<ReturnType<typeof setTimeout>>(undefined);
  useAnnouncement(isCodeForeign ? FOREIGN_CODE_TEXT : undefined);

  // The camera reports a code on every frame that shows it.
  function handleBarcode({ data }: BarcodeScanningResult): void {
    if (hasScannedRef.current) return;
    clearTimeout(messageTimerRef.current);
    if (parseQrPayload(data)) {
      hasScannedRef.current = true;
      onScan(data);
    } else {
      setIsCodeForeign(true);
      messageTimerRef.current = setTimeout(() => setIsCodeForeign(false), FOREIGN_CODE_DURATION_MS);
    }
  }

  return (
    <View style={styles.scanner}>
      <CameraView
        testID="camera"
        facing="back"
        enableTorch={isTorchOn}
        barcodeScannerSettings={SCANNER_SETTINGS}
        onBarcodeScanned={handleBarcode}
        onMountError={onError}
        style={StyleSheet.absoluteFill}
      />
      <View aria-hidden style={styles.viewfinder}>
        <Svg width="100%" height="100%" viewBox="0 0 100 100">
          <Path d={VIEWFINDER_PATH} fill="none" stroke={DARK_COLORS.primary} strokeWidth={2} strokeLinecap="round" />
        </Svg>
      </View>
      <View style={[styles.torch, { backgroundColor: colors.surface }]}>
        <IconButton
          icon={isTorchOn ? FlashlightOff : Flashlight}
          color="textPrimary"
          label={isTorchOn ? 'Turn the torch off' : 'Turn the torch on'}
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
      </View>
      {isCodeForeign && (
        <Card>
          <AppText role="alert" variant="label" isCentered>
            {FOREIGN_CODE_TEXT}
          </AppText>
        </Card>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  scanner: {
    flexGrow: 1,
    minHeight: 260,
    justifyContent: 'space-between',
    padding: SPACING.small,
    borderRadius: RADIUS.card,
    overflow: 'hidden',
    backgroundColor: DARK_COLORS.surface,
  },
  viewfinder: { position: 'absolute', inset: '16%' },
  torch: { alignSelf: 'flex-end', borderRadius: RADIUS.round },
});
