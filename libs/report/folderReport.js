import { t } from '../../i18n.js';
import { conditionsLabel, labOf, lockedConditions, swatchOf } from '../color/index.js';
import { formatDay } from '../text/dates.js';
import { colorCountLabel, joinDetails, originLabel } from '../text/labels.js';
import { formatLab } from '../text/numbers.js';
import { html, isolated } from './html.js';
import { facts, hexLabel, sheet, swatches } from './template.js';

function entry({ name, brand, code, note, color }, preferred) {
  const conditions = lockedConditions(color) ?? preferred;
  const swatch = swatchOf(color);
  const product = joinDetails(brand, code);
  return html`<section class="paint">
    ${swatches([swatch.hex])}
    <div>
      <h2>${isolated(name)}</h2>
      ${facts([
        [t('Product'), product && html`<b>${isolated(product)}</b>`],
        [`Lab, ${conditionsLabel(conditions)}`, formatLab(labOf(color, conditions))],
        [t('HEX'), hexLabel(swatch)],
        [t('Origin'), originLabel(color.origin)],
        [t('Note'), note && isolated(note)]
      ])}
    </div>
  </section>`;
}

/** A folder's saved colors as `{ title, html }`. A spectrum's Lab is under `conditions`. */
export const folderReport = ({ name, colors, conditions, madeAt }) =>
  sheet({
    kind: t('Color schedule'),
    name,
    outcome: { headline: colorCountLabel(colors.length), detail: formatDay(madeAt) },
    body: colors.map((saved) => entry(saved, conditions)),
    madeAt
  });
