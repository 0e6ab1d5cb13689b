import type { SessionResponse } from '@foyerkey/protocol';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

interface Session {
  token: string;
  userId: string;
}

interface SessionState {
  session: Session | null;
  /** True when the server ended the last session. */
  hasExpired: boolean;
}

export const useSessionStore = create<SessionState>()(
  persist((): SessionState => ({ session: null, hasExpired: false }), {
    name: 'foyerkey.session',
    storage: createJSONStorage(() => AsyncStorage),
    partialize: ({ session }) => ({ session }),
    skipHydration: true,
  }),
);

export function getSession(): Session | null {
  return useSessionStore.getState().session;
}

export function useSession(): Session | null {
  return useSessionStore((state) => state.session);
}

export function startSession({ sessionToken, user }: SessionResponse): void {
  useSessionStore.setState({ session: { token: sessionToken, userId: user.id }, hasExpired: false });
}

export function endSession(reason: 'signed_out' | 'expired'): void {
  useSessionStore.setState({ session: null, hasExpired: reason === 'expired' });
}

/** Calls `listener` at sign-out, expiry and account deletion. Every store of per-user state resets itself here. */
export function onSessionEnd(listener: () => void): () => void {
  return useSessionStore.subscribe((state, previousState) => {
    if (previousState.session && !state.session) listener();
  });
}
