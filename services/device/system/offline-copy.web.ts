import { createStore } from 'zustand/vanilla';

import type { OfflineCopy, OfflineStatus } from '@/services/interfaces/system';
import type { CopyRequest } from '@/types/offline';

import { onForeground } from './on-foreground';

const RETRY_MS = 20_000;

const status = createStore<OfflineStatus>(() => ({ copy: 'saving', isDataKept: true }));
const isReady = () => status.getState().copy === 'ready';

async function askToKeepData() {
  // `storage` exists only on https and localhost.
  const isDataKept = await navigator.storage?.persist().catch(() => false);
  status.setState({ isDataKept: isDataKept === true });
}

function askToCompleteCopy() {
  const request: CopyRequest = { scripts: [...document.scripts].map(({ src }) => src) };
  void navigator.serviceWorker.ready.then(({ active }) => active?.postMessage(request));
}

async function fetchLatestVersion() {
  try {
    await (await navigator.serviceWorker.register('sw.js')).update();
  } catch (error) {
    // A missing server gives a TypeError, and a browser that refuses workers a SecurityError.
    const isRefused = error instanceof DOMException && error.name === 'SecurityError';
    if (!isReady()) status.setState({ copy: isRefused ? 'unavailable' : 'interrupted' });
  }
}

function refresh() {
  askToCompleteCopy();
  void fetchLatestVersion();
}

function keep() {
  void askToKeepData();
  window.addEventListener('appinstalled', askToKeepData);
  // The development server builds no service worker.
  if (__DEV__ || !navigator.serviceWorker) return status.setState({ copy: 'unavailable' });

  navigator.serviceWorker.onmessage = ({ data: isWhole }: MessageEvent<boolean>) =>
    status.setState({ copy: isWhole ? 'ready' : 'interrupted' });
  navigator.serviceWorker.oncontrollerchange = askToCompleteCopy;
  refresh();
  onForeground(refresh);
  window.addEventListener('online', refresh);
  // A server can come back, and a browser can stop the worker halfway, with no event for either.
  setInterval(() => isReady() || refresh(), RETRY_MS);
}

export const offlineCopy: OfflineCopy = { status, keep };
