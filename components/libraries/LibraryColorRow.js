import Swatch from '../color/Swatch.js';
import Row from '../ui/Row.js';

/** A named color of a library. `detail` is the line under its name. */
export default function LibraryColorRow({ named, detail = named.detail, onOpen }) {
  return (
    <Row
      leading={<Swatch colors={[named.color]} />}
      title={named.name}
      details={[detail]}
      onPress={() => onOpen(named)}
      testID="library-color"
    />
  );
}
