import type * as Native from './page.ts';

const LOOK_FOR_UPDATES_MS = 60 * 60_000;

export const setPageLanguage: typeof Native.setPageLanguage = (language) => {
  document.documentElement.lang = language;
};

export const keepOffline: typeof Native.keepOffline = (onNewVersion) => {
  if (__DEV__ || !('serviceWorker' in navigator)) return;
  const { serviceWorker } = navigator;
  const watch = (registration: ServiceWorkerRegistration): void => {
    // The user chooses the moment, so that a reload never takes what they are typing.
    const offer = (): void => {
      const { waiting } = registration;
      if (!waiting || !serviceWorker.controller) return;
      onNewVersion(() => {
        if (waiting.state === 'activated') return location.reload();
        serviceWorker.addEventListener('controllerchange', () => location.reload());
        waiting.postMessage({ type: 'SKIP_WAITING' });
      });
    };
    offer();
    registration.addEventListener('updatefound', () =>
      registration.installing?.addEventListener('statechange', offer),
    );
    setInterval(() => void registration.update().catch(() => undefined), LOOK_FOR_UPDATES_MS);
  };
  // Offline this fails, and the copy that is already there goes on working.
  serviceWorker.register('/app/service-worker.js').then(watch, () => undefined);
};
