import { router } from 'expo-router';
import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getSupportStatusOptions } from '@/api/generated';
import { groupItems } from '@/lib/collections';
import { createTextMatcher } from '@/lib/text';
import { useRead } from '@/offline/read-state';
import { useCompanyPath, useMember, useMode } from '@/stores/membership';
import { Button } from '@/ui/button';
import { HeaderPills } from '@/ui/header/header-pills';
import { SearchBar, useSearch } from '@/ui/header/search-bar';
import { IconTile } from '@/ui/icon';
import { Card } from '@/ui/layout';
import { DividedList, ListRow } from '@/ui/list-row';
import { ScrollScreen } from '@/ui/screens/screen';
import { SectionLabel } from '@/ui/sections';
import { NoResults } from '@/ui/states/empty-state';
import { listModeOptions } from '../companies/modes';
import { GuideSheet } from './guide-sheet';
import { getGuideTone, listGuides, STEP_KEYS, type Guide } from './guides';

export function HelpScreen() {
  const { t } = useTranslation();
  const member = useMember();
  const search = useSearch();
  const [mode, setMode] = useState(useMode());
  const [openGuide, setOpenGuide] = useState<Guide>();
  const hasSupport = useRead(getSupportStatusOptions({ path: useCompanyPath() })).data?.isAvailable;

  /** A search covers the guides of every mode. */
  function isListed(guide: Guide) {
    if (!search.query) return !guide.mode || guide.mode === mode;
    const texts = (['title', ...STEP_KEYS] as const).map((key) => t(`help.guides.${guide.id}.${key}`));
    return createTextMatcher(search.query)(texts.join(' ').toLowerCase());
  }

  const guidesBySection = groupItems(listGuides(member).filter(isListed), (guide) =>
    guide.mode ? t(`companies.modes.${guide.mode}`) : t('help.general'),
  );

  return (
    <ScrollScreen
      title={t('help.title')}
      subtitle={t('help.subtitle')}
      headerContent={
        <>
          <SearchBar search={search} placeholder={t('help.searchPlaceholder')} />
          {member.company.modes.length > 1 && !search.query && (
            <HeaderPills options={listModeOptions(member.company.modes)} value={mode} onChange={setMode} />
          )}
        </>
      }
      footer={
        hasSupport && (
          <Button icon="headset" label={t('help.support.open')} onPress={() => router.push('/help/request')} />
        )
      }
    >
      {guidesBySection.size === 0 && <NoResults onClear={() => search.setText('')} />}
      {[...guidesBySection].map(([title, guides]) => (
        <Fragment key={title}>
          <SectionLabel title={title} />
          <Card>
            <DividedList>
              {guides.map((guide) => (
                <ListRow
                  key={guide.id}
                  hasChevron
                  leading={<IconTile icon={guide.icon} tone={getGuideTone(guide)} />}
                  title={t(`help.guides.${guide.id}.title`)}
                  onPress={() => setOpenGuide(guide)}
                />
              ))}
            </DividedList>
          </Card>
        </Fragment>
      ))}
      {openGuide && <GuideSheet guide={openGuide} onClose={() => setOpenGuide(undefined)} />}
    </ScrollScreen>
  );
}
