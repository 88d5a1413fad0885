import { StyleSheet, View } from 'react-native';

import { CellFace, cardRadius } from '@/components/cell/cell-face';
import { AppText, Hint } from '@/components/ui/app-text';
import { Choice } from '@/components/ui/choice';
import { Row } from '@/components/ui/layout';
import { Ring } from '@/components/ui/ring';
import { MAGNIFICATIONS } from '@/constants/limits';
import { COLORS, RADIUS, SPACE } from '@/constants/theme';
import { useApp, useAppState } from '@/hooks/use-app';
import { t } from '@/locales';
import { magnify } from '@/rules/layout/magnify';
import { faceOf } from '@/rules/story/face';
import { libraryImageId } from '@/rules/story/media';
import { blankCell } from '@/rules/story/story';

const GREATEST = Math.max(...MAGNIFICATIONS);
/** About the width of a slot on a small phone. */
const SAMPLE = { left: 0, top: 0, width: 58, height: 58 };
const ROOM = {
  limit: { ...SAMPLE, width: SAMPLE.width * GREATEST, height: SAMPLE.height * GREATEST },
  controls: [],
};
const DOG = libraryImageId('1f415');

/** The factor, with a card as it is at rest and as it then grows. */
export function MagnificationSetting() {
  const { edits } = useApp();
  const factor = useAppState((state) => state.settings.magnification);
  const face = faceOf({ ...blankCell('sample'), label: t('magnification.sample'), imageId: DOG });
  const { width, height } = magnify(SAMPLE, ROOM.limit, factor);
  return (
    <>
      <AppText>{t('magnification.title')}</AppText>
      <Choice
        label={t('magnification.title')}
        options={MAGNIFICATIONS.map((value) => ({
          value: Number(value),
          label: `${value}×`,
          testID: `magnification-${value}`,
        }))}
        value={factor}
        onChange={(magnification) => void edits.changeSettings({ magnification })}
      />
      <Row aria-hidden style={styles.samples}>
        <CellFace face={face} width={SAMPLE.width} height={SAMPLE.height} />
        <View style={styles.room}>
          <View>
            <CellFace
              testID="magnified-sample"
              face={face}
              width={width}
              height={height}
              growth={factor > 1 ? { from: SAMPLE, room: ROOM, factor } : undefined}
            />
            <Ring color="accent" radius={cardRadius({ width, height })} gap={2} />
          </View>
        </View>
      </Row>
      <Hint>{t('magnification.hint')}</Hint>
    </>
  );
}

const styles = StyleSheet.create({
  samples: {
    justifyContent: 'space-evenly',
    paddingVertical: SPACE.m,
    borderRadius: RADIUS.thumbnail,
    backgroundColor: COLORS.ground,
  },
  room: {
    width: ROOM.limit.width,
    height: ROOM.limit.height,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
