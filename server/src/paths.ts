import { fileURLToPath } from 'node:url';

// This module runs from src/ and, bundled, from dist/. Both are directly below the workspace.
export const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../migrations', import.meta.url));
export const DEFAULT_WEB_APP_DIRECTORY = fileURLToPath(new URL('../../mobile/dist', import.meta.url));
