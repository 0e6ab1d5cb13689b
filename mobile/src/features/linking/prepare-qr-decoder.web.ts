import decoderUrl from 'zxing-wasm/reader/zxing_reader.wasm';

// One object, since the decoder reloads whenever its overrides change.
const overrides = { locateFile: (): string => decoderUrl };

/** Points expo-camera's decoder at the bundled WebAssembly file in place of its default CDN. */
export async function prepareQrDecoder(): Promise<void> {
  const { prepareZXingModule } = await import('barcode-detector');
  prepareZXingModule({ overrides });
}
