import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { typedLabsSchema } from '../../libs/records/schemas.js';
import Button from '../ui/Button.js';
import Card from '../ui/Card.js';
import Field, { SIGNED_KEYPAD } from '../ui/Field.js';
import Inline from '../ui/Inline.js';
import Txt from '../ui/Txt.js';
import ConditionsPicker from './ConditionsPicker.js';

const AXES = ['L', 'a', 'b'];

const asTyped = (lab) =>
  Object.fromEntries(AXES.map((axis, at) => [axis, String(lab?.[at] ?? '')]));

/**
 * Asks for one Lab value for each of `entries`, `{ title, lab? }`, all under the same conditions,
 * which `locked` fixes. `onSubmit` gets the [L, a, b] values and the conditions.
 */
export default function LabEntry({ entries, initialConditions, locked, onSubmit, onCancel }) {
  const { t } = useTranslation();
  const [conditions, setConditions] = useState(initialConditions);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(typedLabsSchema),
    defaultValues: { labs: entries.map(({ lab }) => asTyped(lab)) }
  });
  const submit = handleSubmit(({ labs }) =>
    onSubmit(
      labs.map(({ L, a, b }) => [L, a, b]),
      conditions
    )
  );
  return (
    <>
      {entries.map(({ title }, position) => (
        <Card key={title} title={title}>
          <Inline style={styles.axes}>
            {AXES.map((axis) => (
              <Field
                key={axis}
                control={control}
                name={`labs.${position}.${axis}`}
                label={axis}
                spokenLabel={`${title} ${axis}`}
                keyboardType={SIGNED_KEYPAD}
                onSubmitEditing={() => submit()}
                style={styles.axis}
              />
            ))}
          </Inline>
        </Card>
      ))}
      <Card title={t('Measured under')}>
        <ConditionsPicker value={conditions} onChange={setConditions} disabled={locked} />
        <Txt variant="caption">
          {locked
            ? t('The other color is known only under these conditions.')
            : t('A Lab value holds only for the illuminant and observer it was measured under.')}
        </Txt>
      </Card>
      <Button kind="filled" title={t('Compare')} onPress={submit} />
      {onCancel && <Button kind="text" title={t('Cancel')} onPress={onCancel} />}
    </>
  );
}

const styles = StyleSheet.create({
  axes: { alignItems: 'flex-start' },
  axis: { flex: 1 }
});
