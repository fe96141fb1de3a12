import type { Language } from '@worktime/domain';

// What only a web page has to do. A phone app is updated by its store.

export function setPageLanguage(_language: Language): void {}

/** Keeps a copy of the app for offline use. `onNewVersion` gets the way to switch to a newer one. */
export function keepOffline(_onNewVersion: (update: () => void) => void): void {}
