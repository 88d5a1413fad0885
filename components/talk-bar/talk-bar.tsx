import { StyleSheet, View } from 'react-native';

import { WayOut } from '@/components/cell/way-out';
import { ScanRing } from '@/components/ui/ring';
import { LAYER, RADIUS, SPACE } from '@/constants/theme';
import { useApp, useAppState, useScanFocus } from '@/hooks/use-app';
import { useMetrics, type Metrics } from '@/hooks/use-metrics';
import { t } from '@/locales';
import { talkBarLayout } from '@/rules/layout/talk-bar-layout';
import { scanId } from '@/rules/scanning/scan-targets';

import { TalkButton, type Talk } from './talk-button';

const buttonHeight = ({ target }: Metrics) => target + SPACE.s;

/** The room that the bar takes under the story, with the margin for its scan ring. */
export const talkBarHeight = (metrics: Metrics) => buttonHeight(metrics) + metrics.gutter;

/** What the communicator can say beside the story, without losing their place in it. */
export function TalkBar() {
  const { messages, voice } = useApp();
  const metrics = useMetrics();
  const texts = useAppState((state) => state.settings.phrases);
  const scanned = useScanFocus(scanId.talkBar);
  const leaving = useScanFocus(scanId.leaveBar);
  const { body, gutter, target } = metrics;

  const tools: Talk[] = [
    { id: scanId.again, icon: 'refresh', label: t('scan.again'), onPress: () => void messages.sayAgain() },
    { id: 'say-stop', icon: 'stop', label: t('talkBar.stop'), onPress: voice.stop },
  ];
  const phrases = texts.flatMap((label, index): Talk[] =>
    label ? [{ id: scanId.phrase(index), label, onPress: () => void messages.sayPhrase(label) }] : [],
  );
  const size = { width: body.width - 2 * gutter, height: buttonHeight(metrics) };
  const { bar, limit, placeOf } = talkBarLayout(size, target, tools.length, phrases.length);

  return (
    <View role="toolbar" aria-label={t('scan.talk-bar')} testID="talk-bar" style={[styles.bar, size]}>
      {[...tools, ...phrases].map((talk, index) => (
        <TalkButton key={talk.id} {...talk} rect={placeOf(index)} limit={limit} />
      ))}
      {scanned && <ScanRing radius={RADIUS.thumbnail} />}
      {leaving && <WayOut testID="leave-bar" label={t('scan.leave-bar')} rect={bar} limit={limit} />}
    </View>
  );
}

const styles = StyleSheet.create({ bar: { alignSelf: 'center', zIndex: LAYER.control } });
