import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import OpenableColorRow from '../components/records/OpenableColorRow.js';
import RenameFolder from '../components/records/RenameFolder.js';
import SavedColorList from '../components/records/SavedColorList.js';
import Button from '../components/ui/Button.js';
import Card from '../components/ui/Card.js';
import EmptyState from '../components/ui/EmptyState.js';
import Inline from '../components/ui/Inline.js';
import Txt from '../components/ui/Txt.js';
import { Routes } from '../constants/routes.js';
import { Space } from '../constants/theme.js';
import { folderLabel } from '../libs/records/labels.js';
import { colorCountLabel } from '../libs/text/labels.js';
import { shareFolderReport } from '../stores/reports.js';
import { useFolderColors } from '../stores/savedColors.js';

const renderRow = (saved) => <OpenableColorRow saved={saved} showFolder={false} />;

export default function FolderScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { folder } = route.params;
  const query = useFolderColors(folder);
  const colors = query.data ?? [];
  const [isRenaming, setRenaming] = useState(false);

  function showRenamed(name) {
    setRenaming(false);
    navigation.setParams({ folder: name });
  }

  const action = (title, onPress) => (
    <Button kind="text" title={title} onPress={onPress} disabled={!colors.length} />
  );
  const summary = (
    <Card style={styles.summary}>
      <Txt variant="heading" role="heading" aria-level={2}>
        {folderLabel(folder)}
      </Txt>
      <Txt variant="caption">{colorCountLabel(colors.length)}</Txt>
      <Inline wrap style={styles.actions}>
        {action(t('Share PDF'), () => shareFolderReport(folderLabel(folder), colors))}
        {action(t('Export'), () =>
          navigation.navigate(Routes.export, { dataset: 'savedColors', folder })
        )}
        {action(t('Rename'), () => setRenaming(true))}
      </Inline>
    </Card>
  );
  return (
    <SavedColorList
      query={query}
      header={isRenaming ? <RenameFolder folder={folder} onClose={showRenamed} /> : summary}
      empty={
        <EmptyState
          icon="folder-open"
          message={t('This folder is empty')}
          action={{ title: t('Back'), onPress: navigation.goBack }}
        />
      }
      renderRow={renderRow}
    />
  );
}

const styles = StyleSheet.create({
  summary: { gap: 0, paddingBottom: Space.xs },
  actions: { marginHorizontal: -Space.s, rowGap: 0 }
});
