import { captureRef, releaseCapture } from 'react-native-view-shot';
import { copyIntoCache } from './fileCache';

/** Renders the laid-out view of `viewRef` to a shareable PNG file called `name`. */
export async function capturePng(viewRef, name) {
  // The default iOS renderer returns a blank image for a tall view.
  const sourcePath = await captureRef(viewRef, {
    format: 'png',
    useRenderInContext: true,
  });
  try {
    // Android may capture into the external cache, which cannot be shared.
    return await copyIntoCache({ name, mimeType: 'image/png', sourcePath });
  } finally {
    releaseCapture(sourcePath);
  }
}
