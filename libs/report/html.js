const ENTITIES = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;', "'": '&#39;' };

class Markup {
  constructor(source) {
    this.source = source;
  }
}

function sourceOf(value) {
  if (value instanceof Markup) return value.source;
  if (Array.isArray(value)) return value.map(sourceOf).join('');
  if (value === null || value === undefined || value === false) return '';
  return String(value).replace(/[&<>"']/g, (character) => ENTITIES[character]);
}

/** A template tag that escapes every value but its own results. Null and false give nothing. */
export function html(parts, ...values) {
  let source = parts[0];
  values.forEach((value, position) => (source += sourceOf(value) + parts[position + 1]));
  return new Markup(source);
}

/** Source text of our own, such as a style sheet. Never for anything that a user wrote. */
export const trusted = (source) => new Markup(source);

/** A user's text, kept from reordering its neighbours if it runs right to left. */
export const isolated = (text) => html`<bdi>${text}</bdi>`;

const hyphenated = (name) => name.replace(/[A-Z]/g, (capital) => `-${capital.toLowerCase()}`);

function element({ tag, text, ...attributes }) {
  const pairs = Object.entries(attributes).map(
    ([name, value]) => ` ${hyphenated(name)}="${sourceOf(value)}"`
  );
  return trusted(`<${tag}${pairs.join('')}>${sourceOf(text)}</${tag}>`);
}

/** A chart from libs/charts as inline SVG, which takes the width of its place on the page. */
export const inlineSvg = ({ width, height, label, shapes }) =>
  html`<svg viewBox="0 0 ${width} ${height}" role="img" aria-label="${label}">
    ${shapes.map(element)}
  </svg>`;
