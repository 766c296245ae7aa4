import { Asset } from 'expo-asset';
import decoderAsset from 'zxing-wasm/reader/zxing_reader.wasm';

// The library compares this object by identity to decide whether to reload the decoder.
const DECODER_OVERRIDES = { locateFile: () => Asset.fromModule(decoderAsset).uri };

/** Points expo-camera's decoder at the bundled WebAssembly file. Its default, a CDN, fails offline. */
export async function prepareBarcodeDecoder(): Promise<void> {
  const { prepareZXingModule } = await import('barcode-detector');
  prepareZXingModule({ overrides: DECODER_OVERRIDES });
}
