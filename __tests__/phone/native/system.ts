import { AppState, Platform, type AppStateStatus } from 'react-native';

export const isAndroid = () => Platform.OS === 'android';
export const delay = (ms: number) => new Promise((resolve) => setTimeout(resolve, ms));

const resets: (() => void)[] = [];

/** What a fake remembers. Libraries keep hold of their native modules, so each test resets it in place. */
export function deviceState<State extends object>(initial: () => State): State {
  const state = initial();
  resets.push(() => Object.assign(state, initial()));
  return state;
}

export const resetDevice = () => resets.forEach((reset) => reset());

export const system = deviceState(() => ({
  stateListeners: new Set<(state: AppStateStatus) => void>(),
  reloads: 0,
}));

export const reportAppState = (state: AppStateStatus) =>
  [...system.stateListeners].forEach((listener) => listener(state));

jest.mocked(AppState.addEventListener).mockImplementation((event, listener) => {
  if (event === 'change') system.stateListeners.add(listener);
  return { remove: () => system.stateListeners.delete(listener) };
});
Object.assign(globalThis.expo, { reloadAppAsync: async () => void (system.reloads += 1) });

/** After PermissionsService.kt. iOS prompts only once; Android cannot tell a dismissal from a final refusal. */
export function createPermission() {
  const permission = deviceState(() => ({
    status: 'undetermined',
    answer: 'allow' as 'allow' | 'refuse' | 'dismiss',
    prompts: 0,
  }));
  const get = async () => ({
    status: permission.status,
    granted: permission.status === 'granted',
    canAskAgain: permission.status !== 'denied',
  });

  async function request() {
    if (permission.status === 'granted' || (permission.status === 'denied' && !isAndroid())) return get();
    permission.prompts += 1;
    reportAppState(isAndroid() ? 'background' : 'inactive');
    await delay(100);
    permission.status = permission.answer === 'allow' ? 'granted' : 'denied';
    reportAppState('active');
    return get();
  }

  return Object.assign(permission, { get, request });
}
