import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import canvasKitAsset from 'canvaskit-wasm/bin/full/canvaskit.wasm';
import { Asset } from 'expo-asset';

export function loadCanvasKit(): Promise<void> {
  return LoadSkiaWeb({ locateFile: () => Asset.fromModule(canvasKitAsset).uri });
}
