import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import SignInPrompt from '../components/account/SignInPrompt.js';
import SavedColorRow from '../components/records/SavedColorRow.js';
import EmptyState from '../components/ui/EmptyState.js';
import IconButton from '../components/ui/IconButton.js';
import RecordList from '../components/ui/RecordList.js';
import Txt from '../components/ui/Txt.js';
import { Routes } from '../constants/routes.js';
import { Space } from '../constants/theme.js';
import { useHeaderButtons } from '../components/ui/useHeaderButtons.js';
import { archiveColor, starColor, useSavedColors } from '../stores/savedColors.js';
import { useUser } from '../stores/session.js';

export default function SavedScreen({ navigation }) {
  const { t } = useTranslation();
  const user = useUser();
  const colors = useSavedColors();
  useHeaderButtons(
    user && {
      icon: 'ios-share',
      label: t('Export'),
      onPress: () => navigation.navigate(Routes.export, { dataset: 'savedColors' })
    }
  );

  const empty = { icon: 'bookmark', message: t('Save a scan to create your first color') };
  if (!user) return <SignInPrompt {...empty} detail={t('Saving needs an account.')} />;

  const renderColor = (saved, index) => (
    <>
      {saved.folder !== colors.data[index - 1]?.folder && (
        <Txt variant="heading" role="heading" aria-level={2} style={styles.folder}>
          {saved.folder || t('No folder')}
        </Txt>
      )}
      <SavedColorRow
        saved={saved}
        showFolder={false}
        onPress={() => navigation.navigate(Routes.editColor, { saved })}
        action={
          <IconButton
            role="checkbox"
            aria-checked={saved.isStandard}
            label={t('Standard: {{name}}', { name: saved.name })}
            icon={saved.isStandard ? 'star' : 'star-border'}
            tone={saved.isStandard ? 'action' : 'muted'}
            onPress={() => (saved.isStandard ? archiveColor : starColor)(saved)}
          />
        }
      />
    </>
  );
  return <RecordList query={colors} empty={<EmptyState {...empty} />} renderRecord={renderColor} />;
}

const styles = StyleSheet.create({ folder: { paddingVertical: Space.s } });
