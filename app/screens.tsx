import type { ComponentType } from 'react';

import { HomeGridScreen } from '@/components/home-grid/home-grid-screen';
import { editorTools } from '@/components/lazy-parts';
import { LibraryScreen } from '@/components/library/library-screen';
import { LoadingPart } from '@/components/loading-part';
import { PlayerScreen } from '@/components/player/player-screen';
import { COLORS } from '@/constants/theme';
import { useEditing } from '@/hooks/use-app';
import { useLazy } from '@/hooks/use-lazy';
import { useReducedMotion } from '@/hooks/use-reduced-motion';
import type { ScreenProps } from '@/hooks/use-routes';

import { Stack } from './stack';

const EDITOR_SCREENS = [
  'StoryForm',
  'CellEditor',
  'PageManager',
  'Progress',
  'RestoreBin',
  'Settings',
  'ScanSetup',
  'LearnedWords',
  'ActivityLog',
  'Credits',
] as const;
type EditorScreenName = (typeof EDITOR_SCREENS)[number];

function EditorScreen(props: ScreenProps<EditorScreenName>) {
  // The route's name picks the screen, so its params are the ones that screen takes.
  const Content = useLazy(editorTools)?.[props.route.name] as ComponentType<typeof props> | undefined;
  return Content ? (
    <Content {...props} />
  ) : (
    <LoadingPart part={editorTools} onBack={props.navigation.goBack} />
  );
}

export function Screens() {
  const editing = useEditing();
  const reducedMotion = useReducedMotion();
  return (
    <Stack.Navigator
      screenOptions={{
        headerShown: false,
        // From iOS 26 a rightward drag anywhere would go back, and an unsteady press is such a drag.
        gestureEnabled: false,
        fullScreenGestureEnabled: false,
        animation: reducedMotion ? 'none' : 'fade',
        animationDuration: 150,
        contentStyle: { backgroundColor: COLORS.ground },
      }}
    >
      <Stack.Screen name="Library" component={LibraryScreen} />
      <Stack.Screen name="HomeGrid" component={HomeGridScreen} />
      <Stack.Screen name="Player" component={PlayerScreen} />
      {/* These exist only while unlocked, so Back cannot reopen them. */}
      {editing &&
        EDITOR_SCREENS.map((name) => <Stack.Screen key={name} name={name} component={EditorScreen} />)}
    </Stack.Navigator>
  );
}
