import { StyleSheet, View } from 'react-native';
import { Space } from '../../constants/theme.js';
import Txt from './Txt.js';

/** Labelled figures in even columns, which wrap when they do not fit. `figures` are `[label, text]`. */
export default function Figures({ figures, testID }) {
  return (
    <View style={styles.figures} testID={testID}>
      {figures.map(([label, text]) => (
        <View key={label} accessible style={styles.figure}>
          <Txt variant="caption">{label}</Txt>
          <Txt variant="large">{text}</Txt>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', flexWrap: 'wrap', gap: Space.s },
  figure: { flexGrow: 1 }
});
