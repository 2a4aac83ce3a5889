import { useTranslation } from 'react-i18next';
import { archiveColor, starColor } from '../../stores/savedColors.js';
import IconButton from '../ui/IconButton.js';

/** Makes a saved color a standard, or archives it. */
export default function StandardStar({ saved }) {
  const { t } = useTranslation();
  return (
    <IconButton
      role="checkbox"
      aria-checked={saved.isStandard}
      label={t('Standard: {{name}}', { name: saved.name })}
      icon={saved.isStandard ? 'star' : 'star-border'}
      tone={saved.isStandard ? 'action' : 'muted'}
      onPress={() => (saved.isStandard ? archiveColor : starColor)(saved)}
    />
  );
}
