import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/layout';
import { ScanRing } from '@/components/ui/ring';
import { COLORS, RADIUS, SPACE, WIDE_SCREEN } from '@/constants/theme';
import { useApp, useAppState, useScanFocus } from '@/hooks/use-app';
import { useMetrics, type Metrics } from '@/hooks/use-metrics';
import { t } from '@/locales';
import { scanId } from '@/rules/scanning/scan-targets';

import { TalkButton } from './talk-button';

const buttonHeight = ({ target }: Metrics) => target + SPACE.s;

/** The room that the bar takes under the story, with the margin for its scan ring. */
export const talkBarHeight = (metrics: Metrics) => buttonHeight(metrics) + metrics.gutter;

/** What the communicator can say beside the story, without losing their place in it. */
export function TalkBar() {
  const { messages, voice } = useApp();
  const metrics = useMetrics();
  const phrases = useAppState((state) => state.settings.phrases);
  const scanned = useScanFocus(scanId.talkBar);
  const leaving = useScanFocus(scanId.leaveBar);
  const { body, gutter, target } = metrics;
  const isWide = body.width >= WIDE_SCREEN;
  const gap = isWide ? SPACE.s : SPACE.xs;
  const height = buttonHeight(metrics);
  const toolWidth = isWide ? 2 * target : target;
  const count = phrases.filter(Boolean).length;
  const phraseWidth = (body.width - 2 * gutter - 2 * toolWidth - (count + 1) * gap) / count;

  return (
    <Row role="toolbar" aria-label={t('scan.talk-bar')} testID="talk-bar" style={{ gap, height, marginHorizontal: gutter }}>
      <TalkButton
        id={scanId.again}
        icon="refresh"
        label={t('scan.again')}
        width={toolWidth}
        height={height}
        onPress={() => void messages.sayAgain()}
      />
      <TalkButton id="say-stop" icon="stop" label={t('talkBar.stop')} width={toolWidth} height={height} onPress={voice.stop} />
      {phrases.map(
        (phrase, index) =>
          phrase !== '' && (
            <TalkButton
              key={index}
              id={scanId.phrase(index)}
              label={phrase}
              width={phraseWidth}
              height={height}
              onPress={() => void messages.sayPhrase(phrase)}
            />
          ),
      )}
      {scanned && <ScanRing radius={RADIUS.thumbnail} />}
      {leaving && (
        <View testID="leave-bar" style={styles.leaving}>
          <Icon name="return-up-back" size={32} color="scan" />
          <AppText bold compact size="lead">
            {t('scan.leave-bar')}
          </AppText>
          <ScanRing radius={RADIUS.thumbnail} />
        </View>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  leaving: {
    position: 'absolute',
    inset: 0,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.s,
    borderRadius: RADIUS.thumbnail,
    backgroundColor: COLORS.sheet,
    pointerEvents: 'none',
  },
});
