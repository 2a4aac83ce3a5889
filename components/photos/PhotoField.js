import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { MAX_PHOTO_MB } from '../../constants/limits.js';
import { isCameraDenied, pickPhoto } from '../../libs/photos/pickPhoto.js';
import Button from '../ui/Button.js';
import Card from '../ui/Card.js';
import Inline from '../ui/Inline.js';
import Notice from '../ui/Notice.js';
import Photo from './Photo.js';

/** A form's `photo` field; see saveWithPhoto for its values. */
export default function PhotoField({ control }) {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'photo' });
  const [outcome, setOutcome] = useState(null);
  const [justDenied, setJustDenied] = useState(false);
  const deniedBefore = useQuery({ queryKey: ['cameraDenied'], queryFn: isCameraDenied }).data;

  async function attach(source) {
    const picked = await pickPhoto(source).catch(() => ({ outcome: 'notAnImage' }));
    setOutcome(picked.outcome);
    if (picked.outcome === 'denied') setJustDenied(true);
    if (picked.asset) field.onChange({ asset: picked.asset });
  }

  const problem = {
    denied: t('The camera is not allowed. You can allow it in the system settings.'),
    tooLarge: t('This photo is larger than {{limit}} MB. Choose a smaller one.', {
      limit: MAX_PHOTO_MB
    }),
    notAnImage: t('This could not be read as a photo. Choose a JPEG, PNG or WebP image.')
  }[outcome];

  return (
    <Card title={t('Photo')}>
      {field.value && <Photo {...field.value} />}
      {problem && <Notice error>{problem}</Notice>}
      <Inline wrap>
        {!deniedBefore && !justDenied && (
          <Button
            kind="text"
            icon="photo-camera"
            title={t('Take photo')}
            onPress={() => attach('camera')}
          />
        )}
        <Button
          kind="text"
          icon="image"
          title={t('Choose photo')}
          onPress={() => attach('library')}
        />
        {field.value && (
          <Button
            kind="text"
            icon="close"
            title={t('Remove photo')}
            onPress={() => field.onChange(null)}
          />
        )}
      </Inline>
    </Card>
  );
}
