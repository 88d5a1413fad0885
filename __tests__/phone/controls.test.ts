import {
  happen,
  heard,
  hold,
  launch,
  launchIntoCellEditor,
  launchWithStory,
  nativeViews,
  openStory,
  PLATFORMS,
  press,
  shown,
  type,
  unlock,
} from './phone';

import { BackHandler, DeviceEventEmitter } from 'react-native';

import { emptyFileSystem } from '../support/file-system';
import { disk, ExpoSecureStore } from './native/disk';
import { build } from './native/install';
import { keyboard, sendKey, sendKeyUp, type Key } from './native/keys';
import { reportAppState } from './native/system';

const TWO_SWITCHES = {
  scanning: true,
  scanInput: 'bluetooth',
  switchCount: 2,
  auditoryPreview: false,
} as const;

async function pressKeys(...keys: Key[]) {
  for (const key of keys) await happen(() => sendKey(key), 1500);
}

async function enter(digits: string) {
  if (!shown('key-1')) await hold('lock');
  await press(...[...digits].map((digit) => `key-${digit}`));
}

const goBack = () => happen(() => DeviceEventEmitter.emit('hardwareBackPress'));

describe('switch keys', () => {
  it.each(PLATFORMS)('on %s tell a story, also after the app has been away', async (platform) => {
    await launchWithStory(platform, TWO_SWITCHES);
    await pressKeys('Enter', 'Enter');
    await happen(() => reportAppState('background'));
    keyboard.hasFocus = false;
    await happen(() => reportAppState('active'));
    await pressKeys('Space', 'Space', 'Enter');
    expect(heard()).toEqual(['The park', 'I saw a dog']);
    expect(keyboard.views).toBe(1);
  });

  it('on Android may be an arrow or "~1", but not a volume button, and select once when held', async () => {
    await unlock(await launchWithStory('android', TWO_SWITCHES));
    const tildeOne = () =>
      happen(() => (['Shift', 'Backquote', 'Digit1'] as const).map((key) => sendKey(key)), 1500);
    await press('open-settings', 'open-scan-setup', 'map-a');
    await pressKeys('VolumeUp', 'ArrowRight');
    await press('map-b');
    await tildeOne();
    await press('lock');

    await tildeOne();
    await tildeOne();
    await pressKeys('ArrowRight', 'ArrowRight');
    await tildeOne();
    await happen(() => sendKey('Digit1', true));
    expect(heard()).toEqual(['The park', 'I saw a dog']);
  });

  it.each(['ios', 'android'] as const)(
    'on %s select once when they bounce on being let go',
    async (phone) => {
      await launchWithStory(phone, TWO_SWITCHES);
      await pressKeys('Enter', 'Enter');
      await happen(() => [sendKeyUp('Enter'), sendKey('Enter')], 1500);
      expect(heard()).toEqual(['The park']);
    },
  );

  it('are said to be missing from a build that lacks their module, at launch and in Scan Setup', async () => {
    build.ExpoKeyEvent = null;
    const app = await launchWithStory('android', TWO_SWITCHES);
    expect(shown('notice')).toHaveTextContent(/This build of the app cannot hear/);
    await unlock(app);
    await press('open-settings', 'open-scan-setup');
    expect(shown('switch-problem')).toHaveTextContent(/This build of the app cannot hear/);
  });
});

describe('Android’s Back', () => {
  it('closes a dialog, then each screen, but never the locked app', async () => {
    const exitApp = jest.spyOn(BackHandler, 'exitApp');
    const app = await launchWithStory('android');
    await openStory();
    await hold('lock');
    for (const testID of ['cell-1', 'slot-1', 'set-arrows', 'set-arrows']) {
      await goBack();
      expect(shown(testID)).toBeOnTheScreen();
    }
    expect(exitApp).not.toHaveBeenCalled();
    await unlock(app);
    await goBack();
    expect(exitApp).toHaveBeenCalledTimes(1);
  });

  it('asks before it leaves what was typed', async () => {
    await launchIntoCellEditor('android');
    await type('cell-label', 'We left');
    await goBack();
    expect(shown('confirm')).toBeOnTheScreen();
    await goBack();
    expect(shown('cell-label')).toHaveDisplayValue('We left');
  });
});

it('on iOS no screen goes back at a drag, and a dialog never rebuilds the view around them', async () => {
  await launchIntoCellEditor('ios');
  expect(nativeViews('RNSScreen').map(({ props }) => props.gestureEnabled)).toEqual([
    false,
    false,
    false,
    false,
  ]);

  await type('cell-label', 'We left');
  await press('back');
  const covers = nativeViews('View').filter(
    (view) => view.props.pointerEvents === 'none' && nativeViews('RNSScreenStack', view).length > 0,
  );
  expect(new Set(covers.map(({ props }) => props.collapsable))).toEqual(new Set([false]));
});

describe('the keychain', () => {
  it('keeps a hash of the code on this device alone, and a lock-out across a relaunch', async () => {
    await launch('android');
    await enter('24682468');
    expect([...disk.keychain.values()]).toEqual([
      {
        value: expect.not.stringContaining('"2468"'),
        keychainAccessible: ExpoSecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
      },
    ]);
    await launch();
    await enter('2468');
    expect(shown('editing')).toBeOnTheScreen();

    await press('lock');
    await enter('1357'.repeat(5));
    await launch();
    await hold('lock');
    expect(shown('key-2')).toBeDisabled();
  });

  it('outlives a reinstall on iOS, whose old code is then dropped', async () => {
    await launch('ios');
    await enter('24682468');
    disk.rows.clear();
    emptyFileSystem();
    await launch();
    await enter('13571357');
    expect(shown('editing')).toBeOnTheScreen();
  });
});
