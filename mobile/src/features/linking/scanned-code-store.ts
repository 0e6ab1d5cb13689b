import { create } from 'zustand';
import { onSessionEnd } from '../../api/session-store';

/** Carries the scanned QR payload to the details screen. A route parameter would put the claim secret in the URL. */
export const useScannedCodeStore = create<{ qrPayload: string | null }>(() => ({ qrPayload: null }));

onSessionEnd(() => useScannedCodeStore.setState({ qrPayload: null }));
