import { StyleSheet } from 'react-native';
import Field, { SIGNED_KEYPAD } from '../ui/Field.js';
import Inline from '../ui/Inline.js';

/** The three fields of a `typedLab` at `name` in a form. `title` tells several of them apart. */
export default function LabFields({ control, name, title, ...input }) {
  return (
    <Inline style={styles.axes}>
      {['L', 'a', 'b'].map((axis) => (
        <Field
          key={axis}
          control={control}
          name={`${name}.${axis}`}
          label={axis}
          spokenLabel={title ? `${title} ${axis}` : axis}
          keyboardType={SIGNED_KEYPAD}
          style={styles.axis}
          {...input}
        />
      ))}
    </Inline>
  );
}

const styles = StyleSheet.create({
  axes: { alignItems: 'flex-start' },
  axis: { flex: 1 }
});
