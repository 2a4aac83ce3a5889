import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import EmptyState from '../components/ui/EmptyState.js';
import IconButton from '../components/ui/IconButton.js';
import RecordList from '../components/ui/RecordList.js';
import SavedColorRow from '../components/records/SavedColorRow.js';
import SignInPrompt from '../components/account/SignInPrompt.js';
import Txt from '../components/ui/Txt.js';
import { Routes } from '../constants/routes.js';
import { Space } from '../constants/theme.js';
import { useHeaderButton } from '../hooks/useHeaderButton.js';
import { usePreferences } from '../hooks/usePreferences.js';
import { changeRecords, useRecords } from '../hooks/useRecords.js';
import { useUser } from '../hooks/useSession.js';
import { archiveStandard, listSavedColors, makeStandard } from '../libs/database/savedColors.js';

const toggleStandard = ({ id, isStandard }) =>
  changeRecords((userId) =>
    isStandard
      ? archiveStandard(userId, id)
      : makeStandard(userId, id, usePreferences.getState().formula)
  );

export default function SavedScreen({ navigation }) {
  const { t } = useTranslation();
  const user = useUser();
  const colors = useRecords('savedColors', listSavedColors);
  useHeaderButton(
    user && {
      icon: 'ios-share',
      label: t('Export'),
      onPress: () => navigation.navigate(Routes.export, { dataset: 'savedColors' })
    }
  );

  const empty = { icon: 'bookmark', message: t('Save a scan to create your first color') };
  if (!user) return <SignInPrompt {...empty} detail={t('Saving needs an account.')} />;

  const renderColor = (color, index) => (
    <>
      {color.folder !== colors.data[index - 1]?.folder && (
        <Txt variant="heading" role="heading" aria-level={2} style={styles.folder}>
          {color.folder || t('No folder')}
        </Txt>
      )}
      <SavedColorRow
        color={color}
        showFolder={false}
        onPress={() => navigation.navigate(Routes.editColor, { color })}
        action={
          <IconButton
            role="checkbox"
            aria-checked={color.isStandard}
            label={t('Standard: {{name}}', { name: color.name })}
            icon={color.isStandard ? 'star' : 'star-border'}
            tone={color.isStandard ? 'action' : 'muted'}
            onPress={() => toggleStandard(color)}
          />
        }
      />
    </>
  );
  return <RecordList query={colors} empty={<EmptyState {...empty} />} renderRecord={renderColor} />;
}

const styles = StyleSheet.create({ folder: { paddingVertical: Space.s } });
