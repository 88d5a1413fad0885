import { CameraScreen } from '@/components/pictures/camera-screen';
import { ImageLibrarySheet } from '@/components/pictures/image-library-sheet';
import { PictureSourceSheet } from '@/components/pictures/picture-sources';
import { UserImagesSheet } from '@/components/pictures/user-images-sheet';
import type { DraftSheet } from '@/types/draft';

import { RecordAllSheet } from './record-all-sheet';

const PICTURE_SHEETS = {
  'picture-source': PictureSourceSheet,
  'image-library': ImageLibrarySheet,
  'user-images': UserImagesSheet,
  camera: CameraScreen,
};

export function DraftSheetHost({ sheet }: { sheet: DraftSheet }) {
  if (sheet.kind === 'record-all') return <RecordAllSheet />;
  const PictureSheet = PICTURE_SHEETS[sheet.kind];
  return <PictureSheet itemId={sheet.itemId} />;
}
