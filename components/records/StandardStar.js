import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { archiveColor, starColor } from '../../stores/savedColors.js';
import IconButton from '../ui/IconButton.js';

/** Makes a saved color a standard, or archives it. */
export default function StandardStar({ saved }) {
  const { t } = useTranslation();
  // A large folder takes a moment to be read again, and the star must not wait for that.
  const [tapped, setTapped] = useState(null);
  const version = `${saved.id} ${saved.updatedAt}`;
  const isStandard = tapped?.version === version ? tapped.isStandard : saved.isStandard;

  async function toggle() {
    setTapped({ version, isStandard: !isStandard });
    try {
      await (isStandard ? archiveColor : starColor)(saved);
    } catch (error) {
      setTapped(null);
      throw error;
    }
  }

  return (
    <IconButton
      role="checkbox"
      aria-checked={isStandard}
      label={t('Standard: {{name}}', { name: saved.name })}
      icon={isStandard ? 'star' : 'star-border'}
      tone={isStandard ? 'action' : 'muted'}
      onPress={toggle}
    />
  );
}
