import { useState } from 'react';
import { listStandards } from '../libs/database/inspections.js';
import { inspect, lastConditionsOf, suggestedStandard } from '../libs/inspection/verdict.js';
import { usePreferences } from './usePreferences.js';
import { useRecords } from './useRecords.js';

/**
 * Judges a scan against the standard in hand, which starts as the suggested one. `pick(null)`
 * puts it down. A change of conditions lasts for this inspection only.
 */
export function useInspection(scan) {
  const preferences = usePreferences();
  const standards = useRecords('standards', listStandards);
  const [picked, setPicked] = useState({});
  const all = standards.data ?? [];
  const standard =
    picked.id === undefined ? suggestedStandard(all) : all.find(({ id }) => id === picked.id);
  const conditions = standard && (picked.conditions ?? lastConditionsOf(standard) ?? preferences);
  return {
    standards,
    standard,
    inspection: standard && inspect(scan, standard, conditions),
    pick: (id) => setPicked({ id }),
    setConditions: (changed) => setPicked({ id: standard.id, conditions: changed })
  };
}
