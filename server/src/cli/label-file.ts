import { open, rm } from 'node:fs/promises';

import type { UnitLabel } from '../features/units/provision-unit';

/** Four groups of four characters, each with its hyphen. */
const CODE_LINE_LENGTH = 20;

/** Renders a 60 × 80 mm label. Every value in it is generated from the code alphabet, so none needs escaping. */
async function renderLabel({ serial, qrPayload, linkCode }: UnitLabel): Promise<string> {
  // Loaded on demand, since most commands write no label.
  const QRCode = await import('qrcode');
  const qrCode = await QRCode.toString(qrPayload, { type: 'svg', errorCorrectionLevel: 'Q', margin: 4 });
  return `<svg xmlns="http://www.w3.org/2000/svg" width="60mm" height="80mm" viewBox="0 0 60 80" font-family="sans-serif" text-anchor="middle">
<rect width="60" height="80" fill="#fff"/>
<text x="30" y="8" font-size="5" font-weight="bold">Foyerkey</text>
<svg x="6" y="9.5" width="48" height="48">${qrCode}</svg>
<text x="30" y="60" font-size="2.6">Scan with the app, or enter this code:</text>
<g font-family="monospace" font-size="4" font-weight="bold">
<text x="30" y="66">${linkCode.slice(0, CODE_LINE_LENGTH - 1)}</text>
<text x="30" y="71">${linkCode.slice(CODE_LINE_LENGTH)}</text>
</g>
<text x="30" y="76.5" font-size="2.4">Serial ${serial}</text>
</svg>
`;
}

/**
 * Calls `createSecret` and writes its label to `path`, if there is one. The file is created first, since a secret is
 * shown only once and must not be lost to a bad path. An existing file is never overwritten, for the same reason.
 */
export async function createWithLabelFile<Label extends UnitLabel>(
  path: string | undefined,
  createSecret: () => Promise<Label>,
): Promise<Label> {
  if (path === undefined) return createSecret();
  const file = await open(path, 'wx', 0o600);
  try {
    const label = await createSecret();
    await file.writeFile(await renderLabel(label));
    return label;
  } catch (error) {
    await rm(path);
    throw error;
  } finally {
    await file.close();
  }
}
