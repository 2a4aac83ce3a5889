import { useState } from 'react';
import { inspect } from '../libs/inspection/index.js';
import { useStandards } from '../stores/savedColors.js';

/** The standard inspected against last, or the only one. */
const suggestedOf = (standards) =>
  standards[0]?.lastUsed || standards.length === 1 ? standards[0] : undefined;

/** Judges a scan against the standard in hand, at first the suggested one. `pick(null)` puts it down. */
export function useInspection(scan) {
  const standards = useStandards();
  const [pickedId, pick] = useState();
  const all = standards.data ?? [];
  const standard =
    pickedId === undefined ? suggestedOf(all) : all.find(({ id }) => id === pickedId);
  return { standards, standard, inspection: standard && inspect(scan, standard), pick };
}
