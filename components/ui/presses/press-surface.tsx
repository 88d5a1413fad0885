import { useLayoutEffect, useState } from 'react';
import { View, type ViewProps } from 'react-native';

import { useApp, useAppState } from '@/hooks/use-app';
import { pressSettingsFor } from '@/rules/presses/press-settings';
import { isCovered } from '@/store/app-state';
import type { App } from '@/store/create-app';

import { steadyProps } from '../platform-props';
import { HoldRing } from './hold-ring';
import { LaterFingers } from './later-fingers';
import { createPressInput } from './press-input';
import { createPressTracker } from './press-tracker';
import { PressContext } from './use-press-target';

function createPresses({ state, services }: App) {
  const tracker = createPressTracker(services.clock, () => {
    const now = state.getState();
    return pressSettingsFor(now.editing || isCovered(now) ? 'editor' : 'communicator', now.settings);
  });
  return { tracker, input: createPressInput(tracker) };
}

/** The view around the whole app, which hears every press. */
export function PressSurface({ children, ...rest }: ViewProps) {
  const app = useApp();
  const isLocked = useAppState((state) => !state.editing);
  const [presses] = useState(() => createPresses(app));
  useLayoutEffect(() => presses.input.listen?.(), [presses]);
  return (
    <PressContext value={presses}>
      <LaterFingers>
        {/* A resting hand that began a scroll or a zoom in a browser would cancel every other finger. */}
        <View {...rest} {...presses.input.surfaceProps} {...(isLocked && steadyProps)}>
          {children}
          <HoldRing />
        </View>
      </LaterFingers>
    </PressContext>
  );
}
