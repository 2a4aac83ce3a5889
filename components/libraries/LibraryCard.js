import { StyleSheet, View } from 'react-native';
import { Size, Space } from '../../constants/theme.js';
import { libraryDetails } from '../../libs/libraries/labels.js';
import SwatchStrip from '../color/SwatchStrip.js';
import Button from '../ui/Button.js';
import Card from '../ui/Card.js';
import Row from '../ui/Row.js';
import Touchable from '../ui/Touchable.js';

/** A library under a strip of its colors. `actions` are `[title, onPress]`, and `status` is lines. */
export default function LibraryCard({ library, icon, status = [], actions, onOpen, children }) {
  const { id, name, strip } = library;
  const swatches = strip && <SwatchStrip hexes={strip.split(' ')} style={styles.strip} />;
  return (
    <Card flush testID={`library-${id}`}>
      {swatches && onOpen ? (
        // The row beneath does the same for a keyboard and a screen reader.
        <Touchable onPress={onOpen} tabIndex={-1} accessible={false}>
          {swatches}
        </Touchable>
      ) : (
        swatches
      )}
      <Row
        leading={icon}
        title={name}
        details={[...libraryDetails(library), ...status]}
        onPress={onOpen}
        action={
          <View style={styles.actions}>
            {actions.filter(Boolean).map(([title, onPress]) => (
              <Button
                key={title}
                kind="text"
                title={title}
                label={`${title} ${name}`}
                onPress={onPress}
              />
            ))}
          </View>
        }
      />
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  strip: { height: Size.touch },
  actions: { alignItems: 'flex-end', paddingRight: Space.xs }
});
