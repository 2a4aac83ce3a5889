import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Space } from '../../constants/theme.js';
import { useScreenPreferences } from '../../hooks/useScreenPreferences.js';
import { conditionsLabel } from '../../libs/color/index.js';
import { formulaLabel, joinDetails } from '../../libs/text/labels.js';
import Card from '../ui/Card.js';
import Icon from '../ui/Icon.js';
import Row from '../ui/Row.js';
import PreferencePickers from './PreferencePickers.js';

/**
 * The pickers folded into one line, "D65/10° · dE2000", which `detail` continues and `note` sits
 * under. `lock` is as for PreferencePickers, and `children` unfold with them.
 */
export default function PreferencesLine({ lock, detail, note, children }) {
  const preferences = useScreenPreferences();
  const [isOpen, setOpen] = useState(false);
  const title = joinDetails(
    conditionsLabel(lock ?? preferences),
    formulaLabel(preferences.formula),
    detail
  );
  return (
    <Card flush>
      <Row
        leading={<Icon name={lock ? 'lock-outline' : 'tune'} />}
        title={title}
        details={[note]}
        trailing={<Icon name={isOpen ? 'expand-less' : 'expand-more'} />}
        aria-expanded={isOpen}
        testID="pickers"
        onPress={() => setOpen(!isOpen)}
      />
      {isOpen && (
        <View style={styles.pickers}>
          <PreferencePickers lock={lock} />
          {children}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ pickers: { padding: Space.m, paddingTop: 0, gap: Space.s } });
