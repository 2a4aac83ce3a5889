import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { statisticsRows, statisticsTitles } from '../../libs/report/findings.js';
import Card from '../ui/Card.js';
import Txt from '../ui/Txt.js';

/** The mean, standard deviation and range of each of a series' differences. */
function StatisticsCard({ series }) {
  const { t } = useTranslation();
  const columns = Object.entries(statisticsTitles());
  return (
    <Card title={t('Differences')} testID="statistics">
      <View style={styles.row} aria-hidden>
        <View style={styles.label} />
        {columns.map(([name, title]) => (
          <Txt key={name} variant="caption" style={styles.figure}>
            {title}
          </Txt>
        ))}
      </View>
      {statisticsRows(series).map((row) => (
        <View
          key={row.label}
          accessible
          role="group"
          aria-label={[row.label, ...columns.map(([name, title]) => `${title} ${row[name]}`)].join(
            ', '
          )}
          style={styles.row}
        >
          <Txt variant="strong" style={styles.label}>
            {row.label}
          </Txt>
          {columns.map(([name]) => (
            <Txt key={name} style={styles.figure}>
              {row[name]}
            </Txt>
          ))}
        </View>
      ))}
    </Card>
  );
}

export default memo(StatisticsCard);

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  label: { flex: 1 },
  figure: { flex: 2, textAlign: 'right' }
});
