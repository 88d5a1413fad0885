import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';

import { COLORS } from '@/constants/theme';
import { useMetrics } from '@/hooks/use-metrics';

import { Header, type HeaderProps } from './header';

interface Props extends HeaderProps {
  children: ReactNode;
  /** It has fields, which must stay above the keyboard. */
  typing?: boolean;
}

export function Screen({ children, typing, title, titleHidden, leading, actions, draft }: Props) {
  const { insets } = useMetrics();
  const safeArea = {
    paddingTop: insets.top,
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  const content = (
    <View style={[styles.screen, safeArea]}>
      <Header title={title} titleHidden={titleHidden} leading={leading} actions={actions} draft={draft} />
      {children}
    </View>
  );
  if (!typing) return content;
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      {content}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1, backgroundColor: COLORS.ground, overflow: 'hidden' } });
