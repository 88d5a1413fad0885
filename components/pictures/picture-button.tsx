import { Keyboard } from 'react-native';

import { RoundButton } from '@/components/ui/round-button';
import { Touchable } from '@/components/ui/touchable';
import { useApp } from '@/hooks/use-app';
import { useMetrics } from '@/hooks/use-metrics';
import type { PictureRequest } from '@/types/overlay';

import { PictureTile } from './picture-tile';

export function PictureButton({
  name,
  testID,
  ...request
}: PictureRequest & { name: string; testID: string }) {
  const { overlays } = useApp();
  const { target } = useMetrics();
  function choose() {
    Keyboard.dismiss();
    overlays.openSheet({ ...request, kind: 'picture-source' });
  }
  if (!request.imageId)
    return <RoundButton icon="image-outline" label={name} testID={testID} onPress={choose} />;
  return (
    <Touchable aria-label={name} testID={testID} onPress={choose}>
      <PictureTile imageId={request.imageId} side={target} />
    </Touchable>
  );
}
