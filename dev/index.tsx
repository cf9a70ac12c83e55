import 'react-native-get-random-values';

import { registerRootComponent } from 'expo';
import { type ComponentType, lazy, type ReactElement, Suspense } from 'react';
import { Platform } from 'react-native';

async function loadDevApp(): Promise<{ default: ComponentType }> {
  if (Platform.OS === 'web') {
    // Skia binds to CanvasKit when it is first imported, so CanvasKit is loaded before the app.
    const { loadCanvasKit } = await import('./browser/load-canvas-kit');
    await loadCanvasKit();
  }
  const { DevApp } = await import('./dev-app');
  return { default: DevApp };
}

const LazyDevApp = lazy(loadDevApp);

function DevEntry(): ReactElement {
  return (
    <Suspense>
      <LazyDevApp />
    </Suspense>
  );
}

registerRootComponent(DevEntry);
