import { router } from 'expo-router';
import { useState } from 'react';
import { ScrollView } from 'react-native';
import { restorePurchases } from '../../store/billing';
import { selectDownloadedBytes } from '../../store/downloads';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { FORMATS } from '../../store/model/glyph';
import { LANGUAGES } from '../../store/model/language';
import { common, libraryNames, megabytes } from '../../store/model/text/common';
import { languageNames, me } from '../../store/model/text/me';
import { membership } from '../../store/model/text/membership';
import { settingsChanged } from '../../store/settings';
import { useMemberStatus } from '../membership/useMemberStatus';
import { Chip, ChipCloud } from '../ui/Chip';
import { Dialog } from '../ui/Dialog';
import { Row, SectionTitle } from '../ui/Row';
import { Screen } from '../ui/Screen';
import { Segmented } from '../ui/Segmented';
import { DailyPush } from './DailyPush';

function LanguageRow() {
  const dispatch = useAppDispatch();
  const chosen = useAppSelector((state) => state.settings.language);
  const [open, setOpen] = useState(false);
  const nameOf = (language: typeof chosen) => (language ? languageNames[language] : me.followDevice);
  function choose(language: typeof chosen) {
    setOpen(false);
    dispatch(settingsChanged({ language }));
  }
  return (
    <>
      <Row title={me.language} detail={nameOf(chosen)} onPress={() => setOpen(true)} />
      {open && (
        <Dialog title={me.language} onClose={() => setOpen(false)}>
          <ChipCloud>
            {[null, ...LANGUAGES].map((language) => (
              <Chip
                key={language}
                label={nameOf(language)}
                selected={language === chosen}
                onPress={() => choose(language)}
              />
            ))}
          </ChipCloud>
        </Dialog>
      )}
    </>
  );
}

export function MeScreen() {
  const dispatch = useAppDispatch();
  const favourites = useAppSelector((state) => state.favourites);
  const bytes = useAppSelector(selectDownloadedBytes);
  const library = useAppSelector((state) => state.settings.defaultLibrary);
  const libraries = FORMATS.map((value) => ({ value, label: libraryNames[value] }));
  return (
    <Screen tab title={common.me}>
      <ScrollView>
        <Row
          title={me.favourites}
          detail={String(Object.keys(favourites).length)}
          onPress={() => router.push('/favourites')}
        />
        <Row title={me.downloads} detail={megabytes(bytes)} onPress={() => router.push('/downloads')} />
        <Row title={membership.title} detail={useMemberStatus()} onPress={() => router.push('/membership')} />
        <Row title={membership.restore} onPress={() => dispatch(restorePurchases())} />
        <SectionTitle title={me.settings} />
        <DailyPush />
        <LanguageRow />
        <Row
          title={me.defaultLibrary}
          trail={
            <Segmented
              label={me.defaultLibrary}
              options={libraries}
              value={library}
              onChange={(defaultLibrary) => dispatch(settingsChanged({ defaultLibrary }))}
            />
          }
        />
        <Row title={me.sources} onPress={() => router.push('/sources')} />
      </ScrollView>
    </Screen>
  );
}
