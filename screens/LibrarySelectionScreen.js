import { useTranslation } from 'react-i18next';
import Button from '../components/ui/Button.js';
import Card from '../components/ui/Card.js';
import CheckRow from '../components/ui/CheckRow.js';
import Inline from '../components/ui/Inline.js';
import Page from '../components/ui/Page.js';
import Txt from '../components/ui/Txt.js';
import { colorCountLabel } from '../libs/text/labels.js';
import { useLibraryChoice } from '../stores/matching.js';
import { selectLibraries, setLibrarySelected } from '../stores/preferences.js';

export default function LibrarySelectionScreen({ navigation }) {
  const { t } = useTranslation();
  const { usable, selected } = useLibraryChoice();
  const groups = [
    ['house', t('House paint')],
    ['reference', t('Reference')],
    ['hobby', t('Artist and hobby')]
  ]
    .map(([kind, title]) => [title, usable.filter((library) => library.kind === kind)])
    .filter(([, libraries]) => libraries.length > 0);

  function keepOnly(library) {
    selectLibraries([library]);
    navigation.goBack();
  }

  return (
    <Page footer={<Button kind="filled" title={t('Done')} onPress={navigation.goBack} />}>
      <Inline wrap>
        {[[t('All'), usable], [t('None'), []], ...groups].map(([title, libraries]) => (
          <Button
            key={title}
            kind="text"
            title={title}
            onPress={() => selectLibraries(libraries)}
          />
        ))}
      </Inline>
      {groups.map(([title, libraries]) => (
        <Card key={title} title={title} flush>
          {libraries.map((library) => (
            <CheckRow
              key={library.id}
              title={library.name}
              details={[colorCountLabel(library.colorCount)]}
              checked={selected.includes(library)}
              onChange={(checked) => setLibrarySelected(library.id, checked)}
              action={
                <Button
                  kind="text"
                  title={t('Only')}
                  label={t('Only {{name}}', { name: library.name })}
                  onPress={() => keepOnly(library)}
                />
              }
            />
          ))}
        </Card>
      ))}
      <Txt variant="caption">{t('Add and remove libraries on the Libraries tab.')}</Txt>
    </Page>
  );
}
