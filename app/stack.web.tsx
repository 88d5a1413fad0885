import { StackRouter, createNavigatorFactory, useNavigationBuilder } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/**
 * In a browser the native stack also just hides the screens under the top one, but it brings a header and an
 * animation library to every launch, and measures the page in the first render.
 */
function BrowserStack({ children }: { children: ReactNode }) {
  const { state, descriptors, render } = useNavigationBuilder(StackRouter, { children });
  return render(
    state.routes.map(({ key }, index) => (
      <View
        key={key}
        aria-hidden={index !== state.index}
        style={index === state.index ? StyleSheet.absoluteFill : styles.under}
      >
        {descriptors[key]?.render()}
      </View>
    )),
  );
}

export const Stack = createNavigatorFactory(BrowserStack)();

const styles = StyleSheet.create({ under: { display: 'none' } });
