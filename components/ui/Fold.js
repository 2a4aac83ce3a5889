import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Space } from '../../constants/theme.js';
import Card from './Card.js';
import Icon from './Icon.js';
import Row from './Row.js';

/** A card of one line, which a tap opens. `forceOpen` keeps an error inside it in view. */
export default function Fold({
  title,
  summary,
  startsOpen = false,
  forceOpen = false,
  children,
  ...row
}) {
  const [isOpen, setOpen] = useState(startsOpen);
  if (forceOpen && !isOpen) setOpen(true);
  return (
    <Card flush>
      <Row
        title={title}
        details={[summary]}
        aria-expanded={isOpen}
        trailing={<Icon name={isOpen ? 'expand-less' : 'expand-more'} />}
        onPress={() => setOpen(!isOpen)}
        {...row}
      />
      {isOpen && <View style={styles.content}>{children}</View>}
    </Card>
  );
}

const styles = StyleSheet.create({ content: { padding: Space.m, paddingTop: 0, gap: Space.s } });
