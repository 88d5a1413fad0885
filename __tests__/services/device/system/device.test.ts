import { createHash } from 'node:crypto';

import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import { device } from '@/services/device/system/device';
import { onForeground } from '@/services/device/system/on-foreground';

import { settled } from '../../../support/manual-clock';

jest.mock('expo-keep-awake');
jest.mock('@/services/device/system/on-foreground');

const [activate, deactivate] = [jest.mocked(activateKeepAwakeAsync), jest.mocked(deactivateKeepAwake)];
const comeToFront = () => jest.mocked(onForeground).mock.calls.forEach(([action]) => action());

it.each(['', 'salt2580', 'k3j9x0a1b2c30000', 'é’😀'])(
  'hashes "%s" as the system’s SHA-256 does',
  async (text) => {
    expect(await device.sha256(text)).toBe(createHash('sha256').update(text).digest('hex'));
  },
);

describe('keeping the screen awake', () => {
  afterEach(async () => {
    device.keepAwake(false);
    await settled();
    activate.mockReset();
    deactivate.mockReset();
  });

  it('asks once, and again on each return to the front, even after a refusal', async () => {
    activate.mockRejectedValue(new Error('The battery is low'));
    comeToFront();
    device.keepAwake(true);
    device.keepAwake(true);
    await settled();
    expect(activate).toHaveBeenCalledTimes(1);
    comeToFront();
    await settled();
    expect(activate).toHaveBeenCalledTimes(2);
  });

  it('lets go of a lock that is granted after it was no longer wanted', async () => {
    let grant = () => {};
    activate.mockReturnValue(new Promise((resolve) => (grant = resolve)));
    device.keepAwake(true);
    device.keepAwake(false);
    await settled();
    expect(deactivate).not.toHaveBeenCalled();
    grant();
    await settled();
    expect(deactivate).toHaveBeenCalledTimes(1);
  });
});
