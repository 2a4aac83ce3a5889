import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Card from '../components/ui/Card.js';
import EmptyState from '../components/ui/EmptyState.js';
import LinkRow from '../components/ui/LinkRow.js';
import RecordList from '../components/ui/RecordList.js';
import SavedColorRow from '../components/records/SavedColorRow.js';
import ScanRow from '../components/records/ScanRow.js';
import Segmented from '../components/ui/Segmented.js';
import { savedColorSide, scanSide } from '../components/sides.js';
import { Routes } from '../constants/routes.js';
import { useRecords, useTimeline } from '../hooks/useRecords.js';
import { useUser } from '../hooks/useSession.js';
import { listSavedColors } from '../libs/database/savedColors.js';
import { scanTimeline } from '../libs/database/scans.js';

export default function PickReferenceScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { scan } = route.params;
  const user = useUser();
  const [source, setSource] = useState('colors');
  const colors = useRecords('savedColors', listSavedColors);
  const scans = useTimeline('scans', scanTimeline);
  const compareWith = (reference) =>
    navigation.navigate(Routes.compare, { sides: [reference, scanSide(scan)] });

  const header = (
    <>
      <Card flush>
        <LinkRow icon="keyboard" title={t('Type a Lab value')} onPress={() => compareWith(null)} />
      </Card>
      {user && (
        <Card>
          <Segmented
            label={t('Compare with')}
            options={[
              ['colors', t('Saved colors')],
              ['scans', t('Scans')]
            ]}
            value={source}
            onChange={setSource}
          />
        </Card>
      )}
    </>
  );

  if (source === 'scans') {
    return (
      <RecordList
        query={scans}
        records={scans.data?.filter(({ id }) => id !== scan.id)}
        header={header}
        empty={<EmptyState icon="history" message={t('There is no other scan yet')} />}
        renderRecord={(other) => (
          <ScanRow scan={other} onPress={() => compareWith(scanSide(other))} />
        )}
      />
    );
  }
  const message = user
    ? t('Save a scan to create your first color')
    : t('Sign in to compare with saved colors and earlier scans');
  const signIn = {
    title: t('Sign in'),
    onPress: () => navigation.navigate(Routes.signIn, { scan })
  };
  return (
    <RecordList
      query={colors}
      header={header}
      empty={<EmptyState icon="bookmark" message={message} action={!user && signIn} />}
      renderRecord={(color) => (
        <SavedColorRow color={color} onPress={() => compareWith(savedColorSide(color))} />
      )}
    />
  );
}
