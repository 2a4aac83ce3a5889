import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType
} from 'expo-apple-authentication';
import { StyleSheet } from 'react-native';
import { Size } from '../../constants/theme.js';
import { useBusyPress } from '../../hooks/useBusyPress.js';

/** The system's own button, which Apple requires. It draws and speaks its own title. */
export default function AppleButton({ onPress }) {
  const [press] = useBusyPress(onPress);
  return (
    <AppleAuthenticationButton
      buttonType={AppleAuthenticationButtonType.SIGN_IN}
      buttonStyle={AppleAuthenticationButtonStyle.BLACK}
      cornerRadius={Size.radius}
      onPress={press}
      style={styles.button}
      testID="apple-button"
    />
  );
}

const styles = StyleSheet.create({ button: { height: Size.button } });
