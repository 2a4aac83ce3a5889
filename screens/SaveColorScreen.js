import { useState } from 'react';
import Swatch from '../components/color/Swatch.js';
import SavedColorFields from '../components/records/SavedColorFields.js';
import Card from '../components/ui/Card.js';
import FormFooter from '../components/ui/FormFooter.js';
import Page from '../components/ui/Page.js';
import { useColorForm } from '../hooks/useColorForm.js';
import { draftColor } from '../libs/records/newColor.js';

export default function SaveColorScreen({ route }) {
  const { source, isStandard } = route.params;
  const [draft] = useState(() => draftColor(source, isStandard));
  const form = useColorForm(draft);
  return (
    <Page footer={<FormFooter form={form} />}>
      <Card>
        <Swatch large colors={[draft.color]} />
      </Card>
      <SavedColorFields control={form.control} />
    </Page>
  );
}
