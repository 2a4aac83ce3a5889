import { useIsFocused } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import ColorRow from '../components/color/ColorRow.js';
import SeriesReview from '../components/standard/SeriesReview.js';
import Button from '../components/ui/Button.js';
import DateRangePicker from '../components/ui/DateRangePicker.js';
import EmptyState from '../components/ui/EmptyState.js';
import Inline from '../components/ui/Inline.js';
import Notice from '../components/ui/Notice.js';
import Page from '../components/ui/Page.js';
import QueryState from '../components/ui/QueryState.js';
import { useHeaderButtons } from '../components/ui/useHeaderButtons.js';
import { Routes } from '../constants/routes.js';
import { Space } from '../constants/theme.js';
import { useDateRange } from '../hooks/useDateRange.js';
import { specificationOf } from '../libs/inspection/index.js';
import { standardLines } from '../libs/report/specificationFacts.js';
import { useLastBatch } from '../stores/inspections.js';
import { usePreferences } from '../stores/preferences.js';
import { shareStandardReport, useSeries } from '../stores/reports.js';
import { useSavedColor } from '../stores/savedColors.js';

function Batches({ standard, allSeries, hasAllDates }) {
  const { t } = useTranslation();
  const counted = useMemo(() => allSeries.filter(({ batches }) => batches.length > 0), [allSeries]);
  if (counted.length > 0) return <SeriesReview standard={standard} allSeries={counted} />;
  if (allSeries.length > 0) return <EmptyState icon="block" message={t('Only voided batches')} />;
  return hasAllDates ? (
    <EmptyState
      icon="show-chart"
      message={t('No batches yet')}
      detail={t('Inspect batches to see their pass rate and their drift here.')}
    />
  ) : (
    <EmptyState icon="show-chart" message={t('No batches in these dates')} />
  );
}

export default function StandardScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { standardId } = route.params;
  const dates = useDateRange();
  const { range } = dates;
  const standardQuery = useSavedColor(standardId);
  const saved = standardQuery.data;
  const standard = useMemo(
    () => saved && { ...saved, specification: specificationOf(saved, usePreferences.getState()) },
    [saved]
  );
  // Under a run, this page would otherwise read all its batches again for each new one.
  const seriesQuery = useSeries(standardId, range, { subscribed: useIsFocused() });
  const { data: allSeries, isPlaceholderData: isStale } = seriesQuery;

  // Read ahead, so that a run opens at once.
  useLastBatch(standardId);

  useHeaderButtons(
    standard && {
      icon: 'edit',
      label: t('Edit'),
      onPress: () => navigation.navigate(Routes.editColor, { saved })
    },
    standard && {
      icon: 'ios-share',
      label: t('Export'),
      onPress: () =>
        navigation.navigate(Routes.export, { dataset: 'inspections', standardId, range })
    }
  );

  if (!standard) {
    return (
      <Page>
        <QueryState query={standardQuery}>
          <EmptyState icon="star-border" message={t('This standard has been deleted.')} />
        </QueryState>
      </Page>
    );
  }

  const footer = (
    <Inline>
      <Button
        title={t('Report')}
        disabled={!allSeries?.length}
        onPress={() => shareStandardReport(standardId, range)}
      />
      <Button
        kind="filled"
        title={t('Inspect batches')}
        disabled={!standard.isStandard}
        onPress={() => navigation.navigate(Routes.run, { standardId }, { pop: true })}
        style={styles.main}
      />
    </Inline>
  );
  return (
    <Page footer={footer}>
      <ColorRow color={standard.color} title={standard.name} details={standardLines(standard)} />
      {!standard.isStandard && (
        <Notice>
          {t('This standard is archived. Star it on Saved to inspect against it again.')}
        </Notice>
      )}
      <DateRangePicker dates={dates} />
      <QueryState query={seriesQuery}>
        {allSeries && (
          <View aria-busy={isStale} style={[styles.batches, isStale && styles.stale]}>
            <Batches
              standard={standard}
              allSeries={allSeries}
              hasAllDates={dates.preset === 'all'}
            />
          </View>
        )}
      </QueryState>
    </Page>
  );
}

const styles = StyleSheet.create({
  main: { flex: 1 },
  batches: { gap: Space.s },
  // The figures of the dates before, until those of the new ones are read.
  stale: { opacity: 0.3 }
});
