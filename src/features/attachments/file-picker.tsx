import { openSettings } from 'expo-linking';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_UPLOAD_BYTES } from '@/api/uploads';
import { useServices } from '@/services/device-services';
import { PermissionDeniedError, type FileSource, type LocalFile } from '@/services/files';
import { ActionGrid } from '@/ui/action-grid';
import { LinkButton } from '@/ui/button';
import type { IconName } from '@/ui/icon';
import { Notice } from '@/ui/notice';
import { Sheet } from '@/ui/sheets/sheet';
import { useCommand } from '@/ui/use-command';

const SOURCE_ICONS: Record<FileSource, IconName> = { camera: 'camera', gallery: 'images', document: 'document' };

interface FilePickerSheetProps {
  title: string;
  sources?: FileSource[];
  onPick: (file: LocalFile) => unknown;
  onClose: () => void;
}

/** Closes once `onPick` has finished. It stays open to explain a denied camera or a file that is too large. */
export function FilePickerSheet({
  title,
  sources = ['camera', 'gallery', 'document'],
  onPick,
  onClose,
}: FilePickerSheetProps) {
  const { t } = useTranslation();
  const { files } = useServices();
  const [problem, setProblem] = useState<'cameraDenied' | 'tooLarge' | null>(null);

  const pick = useCommand(async (source: FileSource) => {
    try {
      const file = await files.pickFile(source);
      if (!file) return;
      if (file.byteCount > MAX_UPLOAD_BYTES) return setProblem('tooLarge');
      await onPick(file);
      onClose();
    } catch (error) {
      if (!(error instanceof PermissionDeniedError)) throw error;
      setProblem('cameraDenied');
    }
  });

  return (
    <Sheet
      title={title}
      subtitle={pick.isRunning ? t('common.loading') : t('attachments.limit')}
      icon="attach"
      onClose={onClose}
    >
      {problem && (
        <Notice tone="warning" text={t(`attachments.${problem}`)}>
          {problem === 'cameraDenied' && <LinkButton label={t('settings.title')} onPress={openSettings} />}
        </Notice>
      )}
      <ActionGrid
        actions={sources.map((source) => ({
          label: t(`attachments.sources.${source}`),
          icon: SOURCE_ICONS[source],
          onPress: () => pick.run(source),
        }))}
      />
    </Sheet>
  );
}
