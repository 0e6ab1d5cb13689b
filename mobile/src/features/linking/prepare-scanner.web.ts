import decoderUrl from 'zxing-wasm/reader/zxing_reader.wasm';

// One object, since the decoder reloads whenever its overrides change.
const overrides = { locateFile: (): string => decoderUrl };

/** Points expo-camera's decoder at the bundled WebAssembly file in place of its default CDN. */
export async function prepareScanner(): Promise<void> {
  // expo-camera would report this as a denied permission, which no browser setting could grant.
  if (!window.isSecureContext) throw new Error(`The camera requires HTTPS, but the origin is ${window.origin}`);
  const { prepareZXingModule } = await import('barcode-detector');
  prepareZXingModule({ overrides });
}
