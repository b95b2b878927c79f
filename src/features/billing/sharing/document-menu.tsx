import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getDocumentLinkOptions, revokeDocumentLink } from '@/api/generated';
import { showToast } from '@/lib/toast';
import { useRead } from '@/offline/read-state';
import { useServices } from '@/services/device-services';
import { useCompanyPath, usePermission } from '@/stores/membership';
import type { ActionList } from '@/ui/action-grid';
import { Button } from '@/ui/button';
import { HeaderMenu } from '@/ui/header/header-menu';
import { Column, Inset, Row } from '@/ui/layout';
import { Sheet } from '@/ui/sheets/sheet';
import { useConfirmation } from '@/ui/sheets/use-confirmation';
import { ReadFallback } from '@/ui/states/read-fallback';
import { ListSkeleton } from '@/ui/states/skeleton';
import { Text } from '@/ui/text';
import { useCommand } from '@/ui/use-command';

function LinkSheet({ recordId, onClose }: { recordId: string; onClose: () => void }) {
  const { t } = useTranslation();
  const { shareText } = useServices();
  const path = { ...useCompanyPath(), id: recordId };
  const canRevoke = usePermission('invoice_write');
  const link = useRead({ ...getDocumentLinkOptions({ path }), staleTime: 0 });
  const url = link.data?.url;
  const sharing = useCommand(shareText);
  const revocation = useConfirmation(
    {
      title: t('billing.sharing.revokeTitle'),
      message: t('billing.sharing.revokeMessage'),
      confirmLabel: t('billing.sharing.revoke'),
    },
    async () => {
      await revokeDocumentLink({ path });
      showToast('success', t('billing.sharing.revoked'));
    },
  );
  return (
    <>
      <Sheet
        title={t('billing.sharing.link')}
        subtitle={t('billing.sharing.linkHint')}
        icon="link-outline"
        onClose={onClose}
      >
        {url ? (
          <>
            <Inset>
              <Column grow>
                <Text selectable size={14}>
                  {url}
                </Text>
              </Column>
            </Inset>
            <Row align="stretch">
              {canRevoke && (
                <Button
                  grow
                  needsConnection
                  variant="outline"
                  label={t('billing.sharing.revoke')}
                  onPress={revocation.openSheet}
                />
              )}
              <Button
                grow
                icon="share-social"
                label={t('billing.sharing.shareLink')}
                onPress={() => sharing.run(url)}
              />
            </Row>
          </>
        ) : (
          <ReadFallback state={link} skeleton={<ListSkeleton rowCount={1} />} />
        )}
      </Sheet>
      {revocation.sheet}
    </>
  );
}

interface DocumentMenuProps {
  title: string;
  recordId: string;
  /** False for a draft, and for a record that the server does not have yet. */
  hasLink?: boolean;
  actions?: ActionList;
}

/** A document's header menu, which starts with its public link. */
export function DocumentMenu({ title, recordId, hasLink = true, actions = [] }: DocumentMenuProps) {
  const { t } = useTranslation();
  const [isLinkShown, setIsLinkShown] = useState(false);
  return (
    <>
      <HeaderMenu
        title={title}
        icon="receipt-outline"
        actions={[
          hasLink && { label: t('billing.sharing.link'), icon: 'link', onPress: () => setIsLinkShown(true) },
          ...actions,
        ]}
      />
      {isLinkShown && <LinkSheet recordId={recordId} onClose={() => setIsLinkShown(false)} />}
    </>
  );
}
