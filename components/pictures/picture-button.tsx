import { RoundButton } from '@/components/ui/round-button';
import { Touchable } from '@/components/ui/touchable';
import { useApp } from '@/hooks/use-app';
import { useMetrics } from '@/hooks/use-metrics';

import { PictureTile } from './picture-tile';
import { useItemPicture } from './use-item-picture';

export function PictureButton({ itemId, name, testID }: { itemId: string; name: string; testID: string }) {
  const { overlays } = useApp();
  const { target } = useMetrics();
  const { imageId } = useItemPicture(itemId);
  const choose = () => overlays.openSheet({ kind: 'picture-source', itemId });
  if (!imageId) return <RoundButton icon="image-outline" label={name} testID={testID} onPress={choose} />;
  return (
    <Touchable aria-label={name} testID={testID} onPress={choose}>
      <PictureTile imageId={imageId} side={target} />
    </Touchable>
  );
}
