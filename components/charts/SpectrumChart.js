import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import Svg, { Circle, G, Line, Polyline, Text } from 'react-native-svg';
import { material } from 'react-native-typography';
import { WAVELENGTHS } from '../../constants/cie.js';
import { Palette, Size, Space } from '../../constants/theme.js';
import Card from '../ui/Card.js';
import Inline from '../ui/Inline.js';
import Txt from '../ui/Txt.js';

const MARGIN = { top: 8, right: 14, bottom: 20, left: 38 };
const WAVELENGTH_TICKS = [400, 450, 500, 550, 600, 650, 700];
const PERCENT_TICKS = [0, 20, 40, 60, 80, 100, 120];
const POINT_RADIUS = 2;
const STROKES = [
  { stroke: Palette.ink, strokeWidth: 1.5 },
  { stroke: Palette.action, strokeWidth: 1.5, strokeDasharray: '5 3' }
];
const AXIS_TEXT = {
  fill: Palette.muted,
  fontSize: material.captionObject.fontSize,
  fontFamily: 'sans-serif'
};

function Plot({ spectra, width }) {
  const top = spectra.some((spectrum) => spectrum.some((value) => value > 1)) ? 120 : 100;
  const right = width - MARGIN.right;
  const bottom = Size.chart - MARGIN.bottom;
  const x = (nm) => MARGIN.left + ((nm - 400) / 300) * (right - MARGIN.left);
  const y = (percent) => bottom - (percent / top) * (bottom - MARGIN.top);
  return (
    <Svg width={width} height={Size.chart}>
      {PERCENT_TICKS.filter((percent) => percent <= top).map((percent) => (
        <G key={percent}>
          <Line
            x1={MARGIN.left}
            x2={right}
            y1={y(percent)}
            y2={y(percent)}
            stroke={percent === 0 ? Palette.outline : Palette.divider}
          />
          <Text
            x={MARGIN.left - Space.xs}
            y={y(percent) + Space.xs}
            textAnchor="end"
            {...AXIS_TEXT}
          >
            {`${percent}%`}
          </Text>
        </G>
      ))}
      {WAVELENGTH_TICKS.map((nm) => (
        <Text key={nm} x={x(nm)} y={Size.chart - Space.xs} textAnchor="middle" {...AXIS_TEXT}>
          {nm}
        </Text>
      ))}
      {spectra.map((spectrum, position) => {
        const points = WAVELENGTHS.map((nm, band) => [x(nm), y(100 * spectrum[band])]);
        return (
          <G key={position} fill={STROKES[position].stroke}>
            <Polyline points={points.join(' ')} fill="none" {...STROKES[position]} />
            {points.map(([cx, cy]) => (
              <Circle key={cx} cx={cx} cy={cy} r={POINT_RADIUS} />
            ))}
          </G>
        );
      })}
    </Svg>
  );
}

/** The curves of those of one or two `colors` that have any. With `titles`, a legend names them. */
function SpectrumChart({ colors, titles }) {
  const { t } = useTranslation();
  const [measuredWidth, setMeasuredWidth] = useState(null);
  const expectedWidth = Math.min(useWindowDimensions().width, Size.pageWidth) - 4 * Space.m;
  const curves = colors
    .map(({ reflectance }, at) => ({ spectrum: reflectance, title: titles?.[at] }))
    .filter(({ spectrum }) => spectrum);
  if (curves.length === 0) return null;
  return (
    <Card>
      <Txt variant="caption">{t('Reflectance by wavelength (nm)')}</Txt>
      <View
        accessible
        role="img"
        aria-label={t('Spectral curve, 400 to 700 nm')}
        onLayout={({ nativeEvent }) => setMeasuredWidth(nativeEvent.layout.width)}
      >
        <Plot
          spectra={curves.map(({ spectrum }) => spectrum)}
          width={measuredWidth || expectedWidth}
        />
      </View>
      {titles && (
        <Inline wrap>
          {curves.map(({ title }, position) => (
            <Inline key={title}>
              <Svg width={Size.icon} height={Space.s}>
                <Line x1={0} x2={Size.icon} y1={Space.xs} y2={Space.xs} {...STROKES[position]} />
              </Svg>
              <Txt variant="caption">{title}</Txt>
            </Inline>
          ))}
        </Inline>
      )}
    </Card>
  );
}

const sameItems = (first = [], second = []) =>
  first.length === second.length && first.every((item, at) => item === second[at]);

export default memo(
  SpectrumChart,
  (before, now) => sameItems(before.colors, now.colors) && sameItems(before.titles, now.titles)
);
