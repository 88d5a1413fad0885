import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Form, Row } from '@/components/ui/layout';
import { BottomSheet } from '@/components/ui/overlay-frame';
import { useApp } from '@/hooks/use-app';
import type { PictureRequest } from '@/types/overlay';

import { usePictureRequest } from './use-picture-request';

interface Props extends PictureRequest {
  onImportingChange?(importing: boolean): void;
}

export function PictureSources({ onImportingChange, ...request }: Props) {
  const { t } = useTranslation();
  const { overlays, services } = useApp();
  const { pick, pickPhoto } = usePictureRequest(request);
  const [importing, setImporting] = useState(false);
  const open = (kind: 'camera' | 'image-library' | 'user-images') => overlays.openSheet({ ...request, kind });

  function showImporting(now: boolean) {
    setImporting(now);
    onImportingChange?.(now);
  }

  async function importPhoto() {
    const picking = services.photos.pick().finally(() => showImporting(true));
    await pickPhoto(picking, 'user');
    showImporting(false);
  }

  return (
    <>
      <Row>
        <Button
          stacked
          icon="camera"
          label={t('pictures.camera')}
          testID="source-camera"
          onPress={() => open('camera')}
        />
        <Button
          stacked
          icon="happy"
          label={t('pictures.library')}
          testID="source-library"
          onPress={() => open('image-library')}
        />
      </Row>
      <Row>
        <Button
          stacked
          icon="images"
          label={t(importing ? 'pictures.importing' : 'pictures.device')}
          testID="source-device"
          disabled={importing}
          onPress={importPhoto}
        />
        <Button
          stacked
          icon="folder-open"
          label={t('pictures.user')}
          testID="source-user"
          onPress={() => open('user-images')}
        />
      </Row>
      {request.imageId && (
        <Button
          icon="close"
          label={t('pictures.remove')}
          testID="remove-picture"
          onPress={() => pick(null)}
        />
      )}
    </>
  );
}

export function PictureSourceSheet(request: PictureRequest) {
  const { t } = useTranslation();
  return (
    <BottomSheet title={t('pictures.title')}>
      <Form>
        <PictureSources {...request} />
      </Form>
    </BottomSheet>
  );
}
