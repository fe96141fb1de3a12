import type * as Native from './wake.ts';

export const onWake: typeof Native.onWake = (listener) => {
  const stop = new AbortController();
  const { signal } = stop;
  window.addEventListener('online', listener, { signal });
  // Another tab has signed in or out.
  window.addEventListener('storage', listener, { signal });
  document.addEventListener('visibilitychange', () => document.hidden || listener(), { signal });
  return () => stop.abort();
};
