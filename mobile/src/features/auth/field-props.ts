import { MIN_PASSWORD_LENGTH } from '@foyerkey/protocol';

export const DISPLAY_NAME_FIELD_PROPS = {
  label: 'Display name',
  hint: 'The name that your neighbours know you by.',
  autoComplete: 'name',
  autoCapitalize: 'words',
} as const;

export const NEW_PASSWORD_FIELD_PROPS = {
  label: 'New password',
  hint: `At least ${MIN_PASSWORD_LENGTH} characters.`,
  autoComplete: 'new-password',
} as const;
