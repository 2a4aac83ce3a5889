import { useState } from 'react';
import { v4 as uuid } from 'uuid';
import Card from '../components/ui/Card.js';
import FormFooter from '../components/ui/FormFooter.js';
import Page from '../components/ui/Page.js';
import SavedColorFields from '../components/records/SavedColorFields.js';
import Swatch from '../components/color/Swatch.js';
import { useColorForm } from '../hooks/useColorForm.js';
import { draftColor } from '../libs/records/newColor.js';

export default function SaveColorScreen({ route }) {
  const [color] = useState(() => ({ ...draftColor(route.params), id: uuid() }));
  const form = useColorForm(color);
  return (
    <Page footer={<FormFooter form={form} />}>
      <Card>
        <Swatch large colors={[color]} />
      </Card>
      <SavedColorFields control={form.control} />
    </Page>
  );
}
