import { routes } from '@foyerkey/protocol';
import { ApiClient } from '../api-client';

export interface SeedAccount {
  email: string;
  displayName: string;
  apartmentNumber: string;
  /** Printed beside the login. */
  description: string;
}

export const SEED_PASSWORD = 'foyerkey-dev-password';

export const SEED_ACCOUNTS = {
  admin: { email: 'admin@example.com', displayName: 'Alex Moreau', apartmentNumber: '1A', description: 'admin' },
  resident: {
    email: 'resident@example.com',
    displayName: 'Robin Okafor',
    apartmentNumber: '12B',
    description: 'resident',
  },
  neighbour: {
    email: 'neighbour@example.com',
    displayName: 'Noor Lindqvist',
    apartmentNumber: '2',
    description: 'resident',
  },
  pending: {
    email: 'pending@example.com',
    displayName: 'Pat Okafor',
    apartmentNumber: '12B',
    description: 'waiting for approval',
  },
} satisfies Record<string, SeedAccount>;

/** Registers the account, or signs in when an interrupted seed has already registered it. */
export async function openAccountSession(serverUrl: string, { email, displayName }: SeedAccount): Promise<ApiClient> {
  const api = new ApiClient(serverUrl);
  const body = { email, displayName, password: SEED_PASSWORD };
  const { sessionToken } = await api
    .callRoute(routes.registerUser, { body })
    .catch(() => api.callRoute(routes.logIn, { body }))
    .catch((cause: Error) => {
      throw new Error(`cannot register or sign in as ${email}: ${cause.message}`, { cause });
    });
  return new ApiClient(serverUrl, sessionToken);
}
