import { useTranslation } from 'react-i18next';
import EmptyState from '../ui/EmptyState.js';

export default function NothingFound() {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="search-off"
      message={t('No saved color matches')}
      detail={t('Try part of its name, code, brand, folder or note.')}
    />
  );
}
