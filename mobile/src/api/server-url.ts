const configuredUrl = process.env.EXPO_PUBLIC_SERVER_URL?.trim();
const serverUrl = configuredUrl || (process.env.EXPO_OS === 'web' ? window.location.origin : undefined);

if (!serverUrl) throw new Error('EXPO_PUBLIC_SERVER_URL must be set when building the app for iOS or Android');

/** The server's base URL, without a trailing slash. */
export const SERVER_URL: string = serverUrl.replace(/\/+$/, '');
