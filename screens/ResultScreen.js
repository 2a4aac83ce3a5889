import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import SpectrumChart from '../components/charts/SpectrumChart.js';
import ColorCard from '../components/color/ColorCard.js';
import PreferencesCard from '../components/color/PreferencesCard.js';
import Photo from '../components/photos/Photo.js';
import Button from '../components/ui/Button.js';
import Card from '../components/ui/Card.js';
import Inline from '../components/ui/Inline.js';
import LinkRow from '../components/ui/LinkRow.js';
import Notice from '../components/ui/Notice.js';
import Page from '../components/ui/Page.js';
import Txt from '../components/ui/Txt.js';
import { Routes } from '../constants/routes.js';
import { useSignedInNavigation } from '../hooks/useSignedInNavigation.js';
import { namedScan } from '../libs/records/namedColor.js';
import { formatMoment } from '../libs/text/dates.js';
import { useMatcher } from '../stores/matching.js';
import { saveScan, useScan } from '../stores/scans.js';
import { useUser } from '../stores/session.js';

export default function ResultScreen({ navigation, route }) {
  const { t } = useTranslation();
  const user = useUser();
  const { scan, isUnsaved } = useScan(route.params.scan);
  const navigateSignedIn = useSignedInNavigation();
  const named = namedScan(scan);
  useMatcher();

  const action = (title, navigate, name, params, kind) => (
    <Button kind={kind} title={title} onPress={() => navigate(name, params)} style={styles.half} />
  );
  const footer = (
    <>
      <Inline style={styles.pair}>
        {action(t('Match'), navigation.navigate, Routes.matches, { target: named }, 'filled')}
        {action(t('Compare'), navigation.navigate, Routes.pickReference, { sample: named })}
      </Inline>
      <Inline style={styles.pair}>
        {action(t('Save as color'), navigateSignedIn, Routes.saveColor, { source: named })}
        {action(t('Inspect against standard'), navigateSignedIn, Routes.inspection, { scan })}
      </Inline>
    </>
  );

  return (
    <Page footer={footer}>
      {isUnsaved && (
        <Notice error action={{ title: t('Try again'), onPress: () => saveScan(scan) }}>
          {t('This scan could not be saved to your history.')}
        </Notice>
      )}
      <ColorCard color={scan.color} caption={formatMoment(scan.takenAt)} />
      <PreferencesCard />
      <SpectrumChart colors={[scan.color]} />
      {(scan.note !== '' || scan.photoId) && (
        <Card>
          {scan.note !== '' && <Txt>{scan.note}</Txt>}
          {scan.photoId && <Photo id={scan.photoId} />}
        </Card>
      )}
      {!isUnsaved && (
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
