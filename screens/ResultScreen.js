import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Button from '../components/ui/Button.js';
import Card from '../components/ui/Card.js';
import ColorCard from '../components/color/ColorCard.js';
import Inline from '../components/ui/Inline.js';
import LinkRow from '../components/ui/LinkRow.js';
import Notice from '../components/ui/Notice.js';
import Page from '../components/ui/Page.js';
import Photo from '../components/photos/Photo.js';
import PreferencesCard from '../components/color/PreferencesCard.js';
import SpectrumChart from '../components/charts/SpectrumChart.js';
import Txt from '../components/ui/Txt.js';
import { Routes } from '../constants/routes.js';
import { keepScan } from '../hooks/useLatestScan.js';
import { useMatcher } from '../hooks/useMatches.js';
import { useUser } from '../hooks/useSession.js';
import { useSignedInNavigation } from '../hooks/useSignedInNavigation.js';
import { useStoredScan } from '../hooks/useStoredScan.js';
import { formatMoment } from '../libs/text/dates.js';

export default function ResultScreen({ navigation, route }) {
  const { t } = useTranslation();
  const user = useUser();
  const { scan, isMissing } = useStoredScan(route.params.scan);
  const navigateSignedIn = useSignedInNavigation();
  useMatcher();

  const action = (title, navigate, name, kind) => (
    <Button
      kind={kind}
      title={title}
      onPress={() => navigate(name, { scan })}
      style={styles.half}
    />
  );
  const footer = (
    <>
      <Inline style={styles.pair}>
        {action(t('Match'), navigation.navigate, Routes.matches, 'filled')}
        {action(t('Compare'), navigation.navigate, Routes.pickReference)}
      </Inline>
      <Inline style={styles.pair}>
        {action(t('Save as color'), navigateSignedIn, Routes.saveColor)}
        {action(t('Inspect against standard'), navigateSignedIn, Routes.inspection)}
      </Inline>
    </>
  );

  return (
    <Page footer={footer}>
      {isMissing && (
        <Notice error action={{ title: t('Try again'), onPress: () => keepScan(scan) }}>
          {t('This scan could not be saved to your history.')}
        </Notice>
      )}
      <ColorCard color={scan} caption={formatMoment(scan.takenAt)} />
      <PreferencesCard />
      <SpectrumChart first={scan.reflectance} />
      {(scan.note !== '' || scan.photoId) && (
        <Card>
          {scan.note !== '' && <Txt>{scan.note}</Txt>}
          {scan.photoId && <Photo id={scan.photoId} />}
        </Card>
      )}
      {!isMissing && (
        <Card flush>
          <LinkRow
            icon="edit-note"
            title={t('Note and photo')}
            details={[!user && t('A guest’s results are temporary. Sign in to keep them.')]}
            onPress={() => navigateSignedIn(Routes.scanNote, { scan })}
          />
        </Card>
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  pair: { alignItems: 'stretch' },
  half: { flex: 1 }
});
