import { useEffect } from 'react';

import { useApp, useAppState } from '@/hooks/use-app';
import { liveStory } from '@/rules/story/story';
import type { Sheet } from '@/types/overlay';

import { MoveSheet } from './home-grid/move-sheet';
import { RenameDialog } from './home-grid/rename-dialog';
import { SlotMenu } from './home-grid/slot-menu';
import { CellOrderSheet } from './pages/cell-order-sheet';
import { LinkSheet } from './pages/link-sheet';
import { CameraScreen } from './pictures/camera-screen';
import { ImageLibrarySheet } from './pictures/image-library-sheet';
import { PictureSourceSheet } from './pictures/picture-sources';
import { UserImagesSheet } from './pictures/user-images-sheet';
import { ShareSheet } from './sharing/share-sheet';
import { VisibilitySheet } from './visibility/visibility-sheet';

const PICTURE_SHEETS = {
  'picture-source': PictureSourceSheet,
  'image-library': ImageLibrarySheet,
  'user-images': UserImagesSheet,
  camera: CameraScreen,
};

export function EditorSheet({ sheet }: { sheet: Exclude<Sheet, { kind: 'unlock' | 'change-code' }> }) {
  if ('storyId' in sheet) return <StorySheet sheet={sheet} />;
  const PictureSheet = PICTURE_SHEETS[sheet.kind];
  return <PictureSheet {...sheet} />;
}

function StorySheet({ sheet }: { sheet: Extract<Sheet, { storyId: string }> }) {
  const { overlays } = useApp();
  const story = useAppState(({ stories }) => liveStory(stories, sheet.storyId));
  const isGone = !story;
  useEffect(() => {
    if (isGone) overlays.closeSheet();
  }, [isGone, overlays]);
  if (!story) return null;

  switch (sheet.kind) {
    case 'slot-menu':
      return <SlotMenu story={story} />;
    case 'rename':
      return <RenameDialog story={story} />;
    case 'move':
      return <MoveSheet story={story} />;
    case 'visibility':
      return <VisibilitySheet story={story} cellId={sheet.cellId} />;
    case 'cell-order':
      return <CellOrderSheet story={story} cellId={sheet.cellId} />;
    case 'link':
      return <LinkSheet story={story} request={sheet} />;
    case 'share':
      return <ShareSheet story={story} />;
  }
}
