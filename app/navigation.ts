import { StackActions, createNavigationContainerRef } from '@react-navigation/native';

import type { Navigator, Routes } from '@/types/navigation';

export const navigation = createNavigationContainerRef<Routes>();

const isInStack = (name: keyof Routes) =>
  navigation.getRootState()?.routes.some((route) => route.name === name);

/** Goes back to a screen that is open already, so that the stack never grows past Library, grid, player. */
function goTo(name: keyof Routes, params?: object) {
  const replacesPlayer = navigation.getCurrentRoute()?.name === 'Player';
  navigation.dispatch(
    isInStack(name) || replacesPlayer ? StackActions.popTo(name, params) : StackActions.push(name, params),
  );
}

export const navigator: Navigator = {
  toLibrary: () => goTo('Library'),
  toGrid: (style) => goTo('HomeGrid', { style }),
  toPlayer: () => goTo('Player'),
  push: ({ name, params }) => navigation.dispatch(StackActions.push(name, params)),
  back: () => navigation.goBack(),
};
