import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, useWindowDimensions } from 'react-native';
import { ScrollView as GestureScrollView } from 'react-native-gesture-handler';
import { formatByteCount } from '@/lib/text';
import type { LocalImage } from '@/services/camera';
import type { LocalFile } from '@/services/files';
import { Button } from '@/ui/button';
import { IconTile } from '@/ui/icon';
import { Card, Column, Row } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Sheet } from '@/ui/sheets/sheet';
import { PAGE_GUTTER } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';

const ZOOM_SCALE = 2.4;

function isLocalImage(file: LocalFile): file is LocalImage {
  return 'width' in file;
}

function ImageSheet({ title, image, onClose }: { title: string; image: LocalImage; onClose: () => void }) {
  const { t } = useTranslation();
  const [isZoomed, setIsZoomed] = useState(false);
  const width = (useWindowDimensions().width - 2 * PAGE_GUTTER) * (isZoomed ? ZOOM_SCALE : 1);
  return (
    <Sheet isFullHeight title={title} subtitle={t('scan.tapToZoom')} icon="document-text-outline" onClose={onClose}>
      <GestureScrollView horizontal>
        <Touchable label={t('scan.tapToZoom')} onPress={() => setIsZoomed(!isZoomed)}>
          <Image source={{ uri: image.uri }} style={{ width, height: (width * image.height) / image.width }} />
        </Touchable>
      </GestureScrollView>
    </Sheet>
  );
}

/** The document above a review form. A photo opens for comparison. */
export function ScannedFileCard({
  photoTitle,
  file,
  onRetake,
}: {
  photoTitle: string;
  file: LocalFile;
  onRetake: () => void;
}) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const isImage = isLocalImage(file);
  return (
    <Card style={{ paddingVertical: 10 }}>
      <Row>
        <Column grow>
          <ListRow
            leading={<IconTile icon="document-text" />}
            title={isImage ? photoTitle : file.name}
            subtitle={isImage ? t('scan.tapToCompare') : formatByteCount(file.byteCount)}
            onPress={isImage ? () => setIsOpen(true) : undefined}
          />
        </Column>
        <Button variant="tinted" label={t('scan.retake')} onPress={onRetake} />
      </Row>
      {isOpen && isImage && <ImageSheet title={photoTitle} image={file} onClose={() => setIsOpen(false)} />}
    </Card>
  );
}
