import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { describeError } from '@/api/errors';
import { createMultipartOptions, MAX_UPLOAD_BYTES } from '@/api/uploads';
import { showToast } from '@/lib/toast';
import type { CameraHandle, CameraService, CropArea, LocalImage } from '@/services/camera';
import { useServices } from '@/services/device-services';
import type { FileSource, LocalFile } from '@/services/files';
import { Button } from '@/ui/button';
import { IconTile } from '@/ui/icon';
import { Card } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { ScrollScreen } from '@/ui/screens/screen';
import { ListSkeleton } from '@/ui/states/skeleton';
import { useTheme } from '@/ui/theme';
import { useCommand } from '@/ui/use-command';
import { CameraStep, type CaptureGuide } from './camera-step';
import { CropStep } from './crop-step';

const SCAN_TIMEOUT_MS = 30_000;

/** Without `fields`, the user types the details. `failure` then says why, unless they chose to. */
export interface CaptureResult<Fields> {
  file?: LocalFile;
  fields?: Fields;
  failure?: string;
}

export type ScanRequest = ReturnType<typeof createMultipartOptions> & { signal: AbortSignal };

interface DocumentCaptureProps<Fields> {
  guide: CaptureGuide;
  /** Set for an ID card: every copy of the image is deleted when the capture ends. */
  deletesFiles?: boolean;
  readFields: (request: ScanRequest) => Promise<Fields>;
  onFinish: (result: CaptureResult<Fields>) => void;
}

function ReadingStep({ title, onSkip }: { title: string; onSkip: () => void }) {
  const { t } = useTranslation();
  return (
    <ScrollScreen
      title={title}
      subtitle={t('scan.nothingSaved')}
      footer={<Button variant="outline" label={t('scan.typeInstead')} onPress={onSkip} />}
    >
      <Card>
        <ListRow
          leading={<IconTile icon="scan" />}
          title={t('scan.reading')}
          subtitle={t('scan.readingHint')}
          trailing={<ActivityIndicator aria-hidden color={useTheme().colors.info} />}
        />
      </Card>
      <ListSkeleton rowCount={4} />
    </ScrollScreen>
  );
}

/** Returns a set whose URIs are deleted on unmount, if `isEnabled`. */
function useTemporaryUris(isEnabled: boolean): Set<string> {
  const { camera } = useServices();
  const [uris] = useState(() => new Set<string>());
  useEffect(() => {
    if (isEnabled) return () => uris.forEach((uri) => camera.deleteCachedFile(uri));
  }, [camera, isEnabled, uris]);
  return uris;
}

/** Takes or picks a document, crops it and has the server read it. */
export function DocumentCapture<Fields>({
  guide,
  deletesFiles = false,
  readFields,
  onFinish,
}: DocumentCaptureProps<Fields>) {
  const { t } = useTranslation();
  const { camera, files } = useServices();
  const temporaryUris = useTemporaryUris(deletesFiles);
  const [image, setImage] = useState<LocalImage | null>(null);
  const [fileBeingRead, setFileBeingRead] = useState<LocalFile | null>(null);
  const abortRef = useRef<AbortController>(null);
  useEffect(() => () => abortRef.current?.abort(), []);

  async function editImage(...[uri, edit]: Parameters<CameraService['editImage']>) {
    temporaryUris.add(uri);
    const editedImage = await camera.editImage(uri, edit);
    temporaryUris.add(editedImage.uri);
    return editedImage;
  }

  async function readFile(file: LocalFile) {
    abortRef.current = new AbortController();
    const { signal } = abortRef.current;
    setFileBeingRead(file);
    try {
      const fields = await readFields({
        ...createMultipartOptions(await files.buildFormData(file)),
        timeout: SCAN_TIMEOUT_MS,
        signal,
      });
      if (!signal.aborted) onFinish({ file, fields });
    } catch (error) {
      if (!signal.aborted) onFinish({ file, failure: describeError(error) });
    }
  }

  const shooting = useCommand(async (handle: CameraHandle) => setImage(await editImage(await handle.takePhoto())));
  const rotating = useCommand(async (uri: string) => setImage(await editImage(uri, { rotation: 90 })));
  const cropping = useCommand(async ({ uri, crop }: { uri: string; crop: CropArea }) =>
    readFile(await editImage(uri, { crop })),
  );
  const picking = useCommand(async (source: FileSource) => {
    const file = await files.pickFile(source);
    if (!file) return;
    temporaryUris.add(file.uri);
    // An image that the phone cannot decode goes to the server as it is, which says what is wrong with it.
    const decodedImage = file.type.startsWith('image/') && (await editImage(file.uri).catch(() => null));
    if (decodedImage) setImage(decodedImage);
    else if (file.byteCount > MAX_UPLOAD_BYTES) showToast('error', t('attachments.tooLarge'));
    else await readFile(file);
  });

  if (fileBeingRead) return <ReadingStep title={guide.title} onSkip={() => onFinish({ file: fileBeingRead })} />;
  if (image) {
    return (
      <CropStep
        key={image.uri}
        image={image}
        isBusy={rotating.isRunning || cropping.isRunning}
        onRotate={() => rotating.run(image.uri)}
        onRetake={() => setImage(null)}
        onConfirm={(crop) => cropping.run({ uri: image.uri, crop })}
      />
    );
  }
  return (
    <CameraStep
      guide={guide}
      isBusy={shooting.isRunning || picking.isRunning}
      onShutter={shooting.run}
      onPickFile={picking.run}
      onManualEntry={() => onFinish({})}
    />
  );
}
