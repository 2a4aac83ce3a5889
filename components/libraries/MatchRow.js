import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Space } from '../../constants/theme.js';
import { conditionsLabel } from '../../libs/color/index.js';
import { closenessLabel } from '../../libs/libraries/labels.js';
import { joinDetails, originLabel } from '../../libs/text/labels.js';
import { formatFixed } from '../../libs/text/numbers.js';
import Swatch from '../color/Swatch.js';
import IconButton from '../ui/IconButton.js';
import Row from '../ui/Row.js';
import Txt from '../ui/Txt.js';

// A paint's origin is told once, beneath the list.
const UNMARKED_ORIGINS = ['srgb', 'library'];

/** A row of useMatches, whose swatch touches that of `color`. A saved color needs no keeping. */
export default function MatchRow({ color, match, showFit, onCompare, onKeep }) {
  const { t } = useTranslation();
  const { name, named, dE, rms, conditions } = match;
  const { origin } = named.color;
  const isSaved = Boolean(named.savedColorId);
  return (
    <Row
      leading={<Swatch colors={[color, named.color]} />}
      title={name}
      details={[
        joinDetails(
          isSaved && t('Saved'),
          named.detail,
          !UNMARKED_ORIGINS.includes(origin) && originLabel(origin),
          conditionsLabel(conditions)
        ),
        showFit && t('Spectral fit: RMS {{rms}}', { rms: formatFixed(rms, 4) })
      ]}
      trailing={
        <View style={styles.figure}>
          <Txt variant="heading" testID="match-dE">
            {formatFixed(dE)}
          </Txt>
          <Txt variant="caption">{closenessLabel(dE)}</Txt>
        </View>
      }
      action={
        <IconButton
          icon={isSaved ? 'bookmark' : 'bookmark-border'}
          label={isSaved ? t('Open {{name}}', { name }) : t('Keep {{name}}', { name })}
          onPress={() => onKeep(named)}
          testID="keep-match"
        />
      }
      onPress={() => onCompare(named)}
      testID="match-row"
    />
  );
}

const styles = StyleSheet.create({
  figure: { alignItems: 'flex-end', marginLeft: -Space.s, marginRight: -Space.m }
});
