import { useEffect, useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { reportError } from '../libs/errors/reportError.js';
import { labelAfter, suggestLabel } from '../libs/inspection/batchLabel.js';
import {
  judgeBatch,
  saveBatches,
  useCurrentInspection,
  vibrateVerdict
} from '../stores/inspections.js';
import { useReadings } from './useReadings.js';
import { useSessionHold } from './useSessionHold.js';

/** The next batch's label as a form. It follows `lastBatch` until the user types. */
function useCountingLabel(lastBatch) {
  const suggested = suggestLabel(lastBatch);
  const { control, getValues, reset } = useForm({ defaultValues: { batchLabel: suggested } });
  const offered = useRef(suggested);

  useEffect(() => {
    if (getValues('batchLabel') !== offered.current) return;
    offered.current = suggested;
    reset({ batchLabel: suggested });
  }, [suggested, getValues, reset]);

  function takeLabel() {
    const label = getValues('batchLabel').trim().normalize();
    offered.current = labelAfter(label);
    reset({ batchLabel: offered.current });
    return label;
  }
  return { control, takeLabel };
}

/**
 * Judges and stores every reading against `standard` while the screen is in front. `latest` is the
 * last inspection of this visit, and `isStoring` says that a newer one is on its way. Batches that
 * could not be stored are `unsaved`, and are tried again with the next one or by `retry`. `control`
 * is for the field "batchLabel".
 */
export function useRun(standard, lastBatch) {
  const { control, takeLabel } = useCountingLabel(lastBatch);
  const [judged, setJudged] = useState(null);
  const [storing, setStoring] = useState(0);
  const [unsaved, setUnsaved] = useState([]);
  const waiting = useRef([]);
  // A run needs no server, and has work under way at any moment.
  useSessionHold(true);

  async function storeWaiting() {
    const batches = waiting.current.splice(0);
    try {
      if (batches.length > 0) await saveBatches(batches);
    } catch (error) {
      reportError(error, 'Saving a batch');
      waiting.current.unshift(...batches);
    }
    setUnsaved([...waiting.current]);
  }

  useReadings(async (reading) => {
    const batch = judgeBatch(reading, standard, takeLabel());
    waiting.current.push(batch);
    setStoring((count) => count + 1);
    // First, so that a verdict that has been seen is on record, or is said not to be.
    await storeWaiting();
    setJudged(batch.inspection);
    setStoring((count) => count - 1);
    vibrateVerdict(batch.inspection.pass);
  });

  const latest = useCurrentInspection(judged);
  return { control, latest, isStoring: storing > 0, unsaved, retry: storeWaiting };
}
