import Card from '../ui/Card.js';
import Row from '../ui/Row.js';
import Swatch from './Swatch.js';

/** A card with one Row, led by the swatch of `color`. */
export default function ColorRow({ color, ...row }) {
  return (
    <Card flush>
      <Row leading={<Swatch colors={[color]} />} {...row} />
    </Card>
  );
}
