import { SEED_ACCOUNTS, SEED_PASSWORD } from '../seed/seed-accounts';
import type { ControlledUnit } from '../unit-simulator/control-page/render-unit';
import type { DevOptions, Endpoint } from './dev-options';

const LABEL_WIDTH = 24;

function formatRow(label: string, value: string): string {
  return `  ${label.padEnd(LABEL_WIDTH)}${value}`;
}

function formatEndpoint(label: string, { url, lanUrl }: Endpoint): string {
  return formatRow(label, lanUrl ? `${url}  (from a phone: ${lanUrl})` : url);
}

export function formatSummary({ app, simulator, server }: DevOptions, units: ControlledUnit[]): string {
  return [
    '',
    "Foyerkey is running, and Ctrl-C stops it. The app's first load takes up to a minute.",
    formatEndpoint('App', app),
    formatEndpoint('Unit simulator', simulator),
    formatEndpoint('Server', server),
    '',
    `Test logins, with the password ${SEED_PASSWORD}`,
    ...Object.values(SEED_ACCOUNTS).map(({ email, description }) => formatRow(email, description)),
    '',
    'Link codes (the spare unit starts unclaimed)',
    ...units.map(({ name, linkCode }) => formatRow(name, linkCode)),
    '',
  ].join('\n');
}
