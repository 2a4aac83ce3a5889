import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { Palette, Size } from '../../constants/theme.js';
import { swatchOf } from '../../libs/color/index.js';

/** One color, or several that touch. `large` fills the width. */
export default function Swatch({ colors, large = false }) {
  const share = 100 / colors.length;
  return (
    <View style={[styles.frame, large ? styles.large : styles.small]} aria-hidden>
      <Svg width="100%" height="100%">
        {colors.map((color, position) => (
          // Each runs on under the next, so that no seam shows between them.
          <Rect
            key={position}
            x={`${share * position}%`}
            width="100%"
            height="100%"
            fill={swatchOf(color).hex}
          />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    borderRadius: Size.radius,
    borderWidth: Size.line,
    borderColor: Palette.divider,
    overflow: 'hidden'
  },
  small: { width: Size.touch, height: Size.touch },
  large: { height: Size.swatch }
});
