import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import LibraryCard from '../components/libraries/LibraryCard.js';
import Notice from '../components/ui/Notice.js';
import { usePageStyle } from '../components/ui/Page.js';
import { Routes } from '../constants/routes.js';
import { premiumLockLabel } from '../libs/billing/labels.js';
import { useJobs } from '../stores/jobs.js';
import { useCatalogCheck, useLibraries } from '../stores/libraries.js';
import { usePremium } from '../stores/premium.js';

export default function LibrariesScreen({ navigation }) {
  const { t } = useTranslation();
  const libraries = useLibraries((state) => state.libraries);
  const jobs = useJobs();
  const lock = premiumLockLabel(usePremium().status);
  const catalog = useCatalogCheck(useIsFocused());
  return (
    <FlatList
      data={libraries}
      contentContainerStyle={usePageStyle()}
      ListHeaderComponent={
        catalog.isError && (
          <Notice action={{ title: t('Try again'), onPress: () => catalog.refetch() }}>
            {t('Updates could not be checked. Installed libraries still work.')}
          </Notice>
        )
      }
      renderItem={({ item: library }) => (
        <LibraryCard
          library={library}
          job={jobs.find(({ subject }) => subject === library.id)}
          lock={library.premium ? lock : null}
          onOpenPaywall={() => navigation.navigate(Routes.paywall)}
        />
      )}
    />
  );
}
