import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { conditionsLabel } from '../../libs/color/index.js';
import { namedLibraryColor } from '../../libs/records/namedColor.js';
import { joinDetails } from '../../libs/text/labels.js';
import { formatFixed } from '../../libs/text/numbers.js';
import Swatch from '../color/Swatch.js';
import Row from '../ui/Row.js';
import Txt from '../ui/Txt.js';

export default function MatchRow({ match, showFit, onPress }) {
  const { t } = useTranslation();
  return (
    <Row
      leading={<Swatch colors={[match.color]} />}
      title={match.name}
      details={[
        joinDetails(
          namedLibraryColor(match).detail,
          match.library.origin === 'computed' && t('Computed')
        ),
        showFit && t('Spectral fit: RMS {{rms}}', { rms: formatFixed(match.rms, 4) })
      ]}
      trailing={
        <View style={styles.figure}>
          <Txt variant="heading" testID="match-dE">
            {formatFixed(match.dE)}
          </Txt>
          <Txt variant="caption">{conditionsLabel(match.conditions)}</Txt>
        </View>
      }
      onPress={onPress}
      testID="match-row"
    />
  );
}

const styles = StyleSheet.create({ figure: { alignItems: 'flex-end' } });
