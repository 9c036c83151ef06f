import { useRef } from 'react';
import { useAsyncTask, waitForFrame } from '../../hooks/useAsyncTask';
import { useServices } from '../../hooks/useServices';

/**
 * Returns a task that captures a view and opens the share sheet with `fileName`.
 * Mount the view with `imageProps` while `shareTask.isRunning`.
 */
export function useImageShare(fileName) {
  const { files, imageCapture } = useServices();
  const viewRef = useRef(null);
  const resolveLayoutRef = useRef(null);

  const shareTask = useAsyncTask(async () => {
    await new Promise(resolve => {
      resolveLayoutRef.current = resolve;
    });
    // Figures fit their text after the first layout, which takes a second frame.
    await waitForFrame();
    await waitForFrame();
    await files.shareFile(await imageCapture.capturePng(viewRef, fileName));
  });

  return {
    shareTask,
    imageProps: { ref: viewRef, onLayout: () => resolveLayoutRef.current() },
  };
}
