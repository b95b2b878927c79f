import { router, useLocalSearchParams, useNavigation } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { describeError, isRequestError } from '@/api/errors';
import { createImport, type ImportEntity } from '@/api/generated';
import { createMultipartOptions, MAX_UPLOAD_BYTES } from '@/api/uploads';
import { buildWorkbookFile } from '@/lib/spreadsheet';
import { useServices } from '@/services/device-services';
import { useCompanyPath, useMember, useToday } from '@/stores/membership';
import { Button } from '@/ui/button';
import { Icon } from '@/ui/icon';
import { Card, Row } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { ScrollScreen } from '@/ui/screens/screen';
import { SectionLabel, TitledCard } from '@/ui/sections';
import { Text } from '@/ui/text';
import { useCommand } from '@/ui/use-command';
import { getImportEntity, listImportableEntities, type ImportKind } from './entities';
import { EntityPicker } from './entity-picker';
import { cacheImport } from './queries';
import { buildSampleSheet } from './sample-sheets';

const ASSURANCES = ['preview', 'duplicates', 'messages'] as const;

function SheetHelp({ entity }: { entity: ImportEntity }) {
  const { t } = useTranslation();
  const { files } = useServices();
  const today = useToday();
  const shareSample = useCommand(() => {
    const name = t('imports.sampleName', { kind: t(`imports.entities.${entity}.title`) });
    return files.shareContent(buildWorkbookFile(name, [buildSampleSheet(entity, today)]));
  });
  return (
    <>
      <TitledCard title={t('imports.needsTitle')}>
        <Text size={14} color="muted">
          {t(`imports.entities.${entity}.needs`)}
        </Text>
        <Button
          variant="tinted"
          icon="download-outline"
          label={t('imports.getSample')}
          isLoading={shareSample.isRunning}
          onPress={shareSample.run}
        />
      </TitledCard>
      <Card gap={8}>
        {ASSURANCES.map((name) => (
          <Row key={name} gap={8} align="flex-start">
            <Icon name="checkmark-circle" color="success" size={18} />
            <Text grow size={13}>
              {t(`imports.assurances.${name}`)}
            </Text>
          </Row>
        ))}
      </Card>
    </>
  );
}

export function NewImportScreen() {
  const { t } = useTranslation();
  const { files } = useServices();
  const navigation = useNavigation();
  const path = useCompanyPath();
  const entities = listImportableEntities(useMember());
  const requestedEntity = getImportEntity(useLocalSearchParams<{ kind?: ImportKind }>().kind ?? 'customers');
  const [entity, setEntity] = useState(entities.includes(requestedEntity) ? requestedEntity : 'customers');
  const [isTooLarge, setIsTooLarge] = useState(false);
  const [uploadError, setUploadError] = useState<unknown>();

  const uploadFile = useCommand(async () => {
    const file = await files.pickFile('document');
    if (!file) return;
    setUploadError(undefined);
    setIsTooLarge(file.byteCount > MAX_UPLOAD_BYTES);
    if (file.byteCount > MAX_UPLOAD_BYTES) return;
    try {
      const { data } = await createImport({
        path,
        ...createMultipartOptions(await files.buildFormData(file, { entity })),
      });
      cacheImport({ ...path, id: data.id }, data);
      if (navigation.isFocused()) router.replace(`/imports/${data.id}`);
    } catch (error) {
      if (!isRequestError(error)) throw error;
      setUploadError(error);
    }
  });

  return (
    <ScrollScreen
      title={t('imports.new')}
      subtitle={t('imports.limits')}
      footer={
        <>
          {isTooLarge && <Notice tone="danger" text={t('fieldErrors.sheet_too_large')} />}
          {uploadError ? <Notice tone="danger" text={describeError(uploadError)} /> : null}
          <Button
            needsConnection
            icon="document-attach-outline"
            label={t('imports.chooseFile')}
            isLoading={uploadFile.isRunning}
            onPress={uploadFile.run}
          />
        </>
      }
    >
      <SectionLabel title={t('imports.entityQuestion')} />
      <EntityPicker entities={entities} value={entity} isDisabled={uploadFile.isRunning} onChange={setEntity} />
      <SheetHelp entity={entity} />
    </ScrollScreen>
  );
}
