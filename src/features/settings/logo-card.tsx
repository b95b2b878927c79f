import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';
import { getLogoOptions, removeLogo, setLogo } from '@/api/generated';
import { createMultipartOptions } from '@/api/uploads';
import { useRead } from '@/offline/read-state';
import { useServices } from '@/services/device-services';
import type { LocalFile } from '@/services/files';
import { useCompanyPath } from '@/stores/membership';
import { IconButton } from '@/ui/button';
import { IconTile } from '@/ui/icon';
import { Card, Column, Row } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { lightTheme, RADII } from '@/ui/theme';
import { useCommand } from '@/ui/use-command';
import { FilePickerSheet } from '../attachments/file-picker';

export function LogoCard() {
  const { t } = useTranslation();
  const { files } = useServices();
  const path = useCompanyPath();
  const dataUri = useRead(getLogoOptions({ path })).data?.dataUri;
  const [isPicking, setIsPicking] = useState(false);
  const removal = useCommand(() => removeLogo({ path }));

  async function uploadLogo(file: LocalFile) {
    await setLogo({ path, ...createMultipartOptions(await files.buildFormData(file)) });
  }

  return (
    <Card>
      <Row>
        <Column grow>
          <ListRow
            leading={
              dataUri ? (
                <Image alt="" source={{ uri: dataUri }} resizeMode="contain" style={styles.logo} />
              ) : (
                <IconTile icon="image" size={56} />
              )
            }
            title={t(dataUri ? 'settings.changeLogo' : 'settings.addLogo')}
            subtitle={t('settings.logoHint')}
            onPress={() => setIsPicking(true)}
          />
        </Column>
        {dataUri ? <IconButton label={t('settings.removeLogo')} icon="trash-outline" onPress={removal.run} /> : null}
      </Row>
      {isPicking && (
        <FilePickerSheet
          title={t('settings.addLogo')}
          sources={['gallery', 'camera']}
          onPick={uploadLogo}
          onClose={() => setIsPicking(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  // A logo is printed on white, in either theme.
  logo: { width: 56, height: 56, borderRadius: RADII.input, backgroundColor: lightTheme.colors.card },
});
