import { useMemo, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Svg, { Circle, Path, Text } from 'react-native-svg';
import { Size, Space } from '../../constants/theme.js';
import Txt from '../ui/Txt.js';

const ELEMENTS = { circle: Circle, path: Path, text: Text };

function drawShape({ tag, text, ...attributes }, position) {
  const Element = ELEMENTS[tag];
  return (
    <Element key={position} {...attributes}>
      {text}
    </Element>
  );
}

/**
 * Draws the chart from libs/charts that `layOut(width)` gives, again whenever that function is
 * another. `captionOf(chart)` is the text beneath it.
 */
export default function Chart({ layOut, captionOf }) {
  const [measuredWidth, setMeasuredWidth] = useState(null);
  // Right for a card on a page, so that most charts are drawn only once.
  const expectedWidth = Math.min(useWindowDimensions().width, Size.pageWidth) - 4 * Space.m;
  const width = Math.round(measuredWidth || expectedWidth);
  const chart = useMemo(() => layOut(width), [layOut, width]);
  const shapes = useMemo(() => chart.shapes.map(drawShape), [chart]);
  return (
    <>
      <View
        accessible
        role="img"
        aria-label={chart.label}
        onLayout={({ nativeEvent: { layout } }) => {
          if (layout.width > 0 && Math.round(layout.width) !== width)
            setMeasuredWidth(layout.width);
        }}
      >
        <Svg width={chart.width} height={chart.height}>
          {shapes}
        </Svg>
      </View>
      {captionOf && <Txt variant="caption">{captionOf(chart)}</Txt>}
    </>
  );
}
