import { useRef, useState } from 'react';
import { useServices } from './useServices';

const IDLE_STATE = {
  isRunning: false,
  argument: null,
  result: null,
  error: null,
};

/**
 * Tracks the latest `run(argument)` of `task`. A call during a run is ignored,
 * which blocks double taps, and a rejection becomes `error`.
 */
export function useAsyncTask(task) {
  const { haptics } = useServices();
  const [state, setState] = useState(IDLE_STATE);
  const isRunningRef = useRef(false);

  async function run(argument) {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setState({ ...IDLE_STATE, isRunning: true, argument });
    try {
      setState({ ...IDLE_STATE, result: await task(argument) });
    } catch (error) {
      haptics.signalError();
      setState({ ...IDLE_STATE, error });
    } finally {
      isRunningRef.current = false;
    }
  }

  return { ...state, run, reset: () => setState(IDLE_STATE) };
}

/** Resolves after a frame is drawn, so that a busy state shows before blocking work. */
export function waitForFrame() {
  return new Promise(resolve =>
    requestAnimationFrame(() => setTimeout(resolve, 0)),
  );
}
