import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ColorRow from '../components/color/ColorRow.js';
import PreferencesCard from '../components/color/PreferencesCard.js';
import MatchList from '../components/libraries/MatchList.js';
import EmptyState from '../components/ui/EmptyState.js';
import Icon from '../components/ui/Icon.js';
import Notice from '../components/ui/Notice.js';
import Page from '../components/ui/Page.js';
import Segmented from '../components/ui/Segmented.js';
import { Routes } from '../constants/routes.js';
import { LIBRARY_CONDITIONS, sameConditions } from '../libs/color/index.js';
import { namedLibraryColor } from '../libs/records/namedColor.js';
import { colorCountLabel, joinDetails } from '../libs/text/labels.js';
import { useLibraryChoice } from '../stores/matching.js';
import { selectLibraries, usePreferences } from '../stores/preferences.js';

export default function MatchesScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { target } = route.params;
  const [sort, setSort] = useState('dE');
  const isAtLibraryConditions = usePreferences((now) => sameConditions(now, LIBRARY_CONDITIONS));
  const { selected } = useLibraryChoice();

  const withSpectra = selected.filter((library) => library.hasSpectra);
  const hasLabOnly = withSpectra.length < selected.length;
  const colorCount = selected.reduce((sum, library) => sum + library.colorCount, 0);
  const chooseLibraries = () => navigation.navigate(Routes.librarySelection);
  const spectraOnly = withSpectra.length > 0 && {
    title: t('Only libraries with spectra'),
    onPress: () => selectLibraries(withSpectra)
  };
  const compareWith = (match) =>
    navigation.navigate(Routes.compare, { pair: [target, namedLibraryColor(match)] });

  return (
    <Page>
      <ColorRow
        color={target.color}
        title={
          selected.length === 1
            ? selected[0].name
            : t('{{count}} libraries', { count: selected.length })
        }
        details={[joinDetails(colorCountLabel(colorCount), t('Change libraries'))]}
        trailing={<Icon name="chevron-right" />}
        onPress={chooseLibraries}
      />
      <PreferencesCard>
        <Segmented
          label={t('Sort')}
          options={[
            ['dE', t('by dE')],
            ['spectral', t('by spectral fit')]
          ]}
          value={sort}
          onChange={setSort}
        />
        {hasLabOnly && sort === 'dE' && !isAtLibraryConditions && (
          <Notice action={spectraOnly}>{t('Lab-only library: shown at D50/2°')}</Notice>
        )}
        {hasLabOnly && sort === 'spectral' && (
          <Notice>{t('Lab-only libraries have no spectra, and are left out.')}</Notice>
        )}
      </PreferencesCard>
      <MatchList
        target={target.color}
        sort={sort}
        onPick={compareWith}
        empty={
          <EmptyState
            icon="search-off"
            message={
              selected.length === 0
                ? t('No library is selected')
                : t('No selected library has spectra')
            }
            action={{ title: t('Choose libraries'), onPress: chooseLibraries }}
          />
        }
      />
    </Page>
  );
}
