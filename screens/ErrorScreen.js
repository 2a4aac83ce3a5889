import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import Button from '../components/ui/Button.js';
import EmptyState from '../components/ui/EmptyState.js';
import { Space } from '../constants/theme.js';
import { shareErrorLog } from '../stores/errorLog.js';

/** Stands in for the whole app when a screen could not be drawn. */
export default function ErrorScreen({ resetErrorBoundary }) {
  const { t } = useTranslation();
  return (
    <SafeAreaView style={styles.page}>
      <EmptyState
        icon="error-outline"
        message={t('This screen could not be shown')}
        detail={t('That is a fault in the app. What you have saved is still there.')}
        action={{ kind: 'filled', title: t('Back to the start'), onPress: resetErrorBoundary }}
      />
      <Button kind="text" title={t('Share the error log')} onPress={shareErrorLog} />
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({ page: { flex: 1, padding: Space.l } });
