import { StyleSheet } from 'react-native';
import Button from './Button.js';
import Inline from './Inline.js';

/** Buttons of one size, side by side. `buttons` are their props; falsy ones are left out. */
export default function ButtonRow({ buttons }) {
  return (
    <Inline style={styles.row}>
      {buttons.filter(Boolean).map((button) => (
        <Button key={button.title} {...button} style={styles.button} />
      ))}
    </Inline>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'stretch' },
  button: { flex: 1 }
});
