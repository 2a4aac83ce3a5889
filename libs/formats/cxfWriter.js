import { WAVELENGTHS } from '../../constants/cie.js';
import { CREATOR, writtenLab } from './written.js';
import { escapeXml } from './xml.js';

const element = (name, content, attributes = '') =>
  `<cc:${name}${attributes}>${content}</cc:${name}>`;
const indented = (depth, lines) => lines.map((line) => `${'  '.repeat(depth)}${line}\n`).join('');

function specificationId(conditions, isSpectrum) {
  const stated = conditions ? `${conditions.illuminant}-${conditions.observer}` : 'unstated';
  return `${isSpectrum ? 'spectrum' : 'lab'}-${stated}`;
}

function specificationXml([id, { conditions, isSpectrum }]) {
  const tristimulus =
    conditions &&
    element('Illuminant', conditions.illuminant) +
      element('Observer', `${conditions.observer}_Degree`) +
      element('Method', 'unknown');
  const measurement =
    element('MeasurementType', isSpectrum ? 'Spectrum_Reflectance' : 'Colorimetric_Reflectance') +
    element('GeometryChoice', element('UnknownGeometry', 'Unknown')) +
    (isSpectrum ? `<cc:WavelengthRange StartWL="${WAVELENGTHS[0]}" Increment="10"/>` : '');
  return indented(3, [
    `<cc:ColorSpecification Id="${id}">`,
    ...(tristimulus ? [`  ${element('TristimulusSpec', tristimulus)}`] : []),
    `  ${element('MeasurementSpec', measurement)}`,
    '</cc:ColorSpecification>'
  ]);
}

function objectXml(color, { number, id, lab, now }) {
  const refers = ` ColorSpecification="${id}"`;
  const spectrum = color.reflectance
    ? element('ReflectanceSpectrum', color.reflectance.join(' '), ` StartWL="400"${refers}`)
    : '';
  const coordinates = element('L', lab[0]) + element('A', lab[1]) + element('B', lab[2]);
  const tags = Object.entries({ Code: color.code, BatchOf: color.batchOf, Origin: color.origin })
    .filter(([, value]) => value)
    .map(([name, value]) => `<cc:Tag Name="${name}" Value="${escapeXml(value)}"/>`)
    .join('');
  const type = color.batchOf ? 'Trial' : 'Standard';
  return indented(3, [
    `<cc:Object ObjectType="${type}" Name="${escapeXml(color.name)}" Id="c${number}">`,
    `  ${element('CreationDate', color.date ?? now)}`,
    `  ${element('ColorValues', spectrum + element('ColorCIELab', coordinates, refers))}`,
    ...(tags ? [`  ${element('TagCollection', tags, ' Name="Record"')}`] : []),
    '</cc:Object>'
  ]);
}

export function* writeCxf(colors, spectralConditions) {
  const now = new Date().toISOString();
  yield `<?xml version="1.0" encoding="UTF-8"?>
<cc:CxF xmlns:cc="http://colorexchangeformat.com/CxF3-core">
  ${element('FileInformation', element('Creator', CREATOR) + element('CreationDate', now))}
  <cc:Resources>
    <cc:ObjectCollection>
`;
  const specifications = new Map();
  let number = 0;
  for (const color of colors) {
    const { lab, conditions } = writtenLab(color, spectralConditions);
    const isSpectrum = Boolean(color.reflectance);
    const id = specificationId(conditions, isSpectrum);
    specifications.set(id, { conditions, isSpectrum });
    yield objectXml(color, { number: ++number, id, lab, now });
  }
  yield `    </cc:ObjectCollection>
    <cc:ColorSpecificationCollection>
${[...specifications].map(specificationXml).join('')}    </cc:ColorSpecificationCollection>
  </cc:Resources>
</cc:CxF>
`;
}
