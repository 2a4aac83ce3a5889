import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useForm } from 'react-hook-form';

/**
 * A form that calls `save(values)` and then `onSaved()`. A failed save keeps what was typed, and
 * leaving with changes asks first. Give the result to FormFooter.
 */
export function useSaveForm({ schema, defaultValues, save, onSaved }) {
  const navigation = useNavigation();
  const form = useForm({ resolver: zodResolver(schema), defaultValues });
  const [failed, setFailed] = useState(false);
  const [heldExit, setHeldExit] = useState(null);
  const isFinished = useRef(false);

  usePreventRemove(form.formState.isDirty, ({ data }) => {
    if (isFinished.current) navigation.dispatch(data.action);
    else setHeldExit(data.action);
  });

  /** Runs `exit` without asking about changes. */
  function finish(exit) {
    isFinished.current = true;
    exit();
  }

  async function saveOnce(values) {
    if (isFinished.current) return;
    setFailed(false);
    try {
      await save(values);
    } catch {
      setFailed(true);
      return;
    }
    finish(onSaved);
  }

  return {
    control: form.control,
    submit: () => form.handleSubmit(saveOnce)(),
    finish,
    failed,
    isLeaving: Boolean(heldExit),
    stay: () => setHeldExit(null),
    discard: () => navigation.dispatch(heldExit)
  };
}
