import { prepareZXingModule } from 'barcode-detector';
import decoderUrl from 'zxing-wasm/reader/zxing_reader.wasm';

/** In a browser, expo-camera would otherwise fetch its decoder from a CDN. */
export function serveQrDecoderLocally(): void {
  prepareZXingModule({ overrides: { locateFile: () => decoderUrl } });
}
