import { randomUUID } from 'node:crypto';
import { storeInspection } from '../../libs/database/inspections.js';
import { storeSavedColor } from '../../libs/database/savedColors.js';
import { storeScan } from '../../libs/database/scans.js';
import { inspect } from '../../libs/inspection/verdict.js';
import { patch } from './patches.js';

export async function addScan(userId, fields) {
  const scan = {
    id: randomUUID(),
    deviceId: 'instrument',
    takenAt: new Date().toISOString(),
    reflectance: patch('orange'),
    origin: 'measured',
    note: '',
    ...fields
  };
  await storeScan(userId, scan);
  return scan;
}

export async function addColor(userId, fields, photo) {
  const color = {
    id: randomUUID(),
    name: 'Orange',
    folder: '',
    reflectance: patch('orange'),
    origin: 'measured',
    isStandard: true,
    toleranceDE: 1,
    toleranceFormula: 'dE2000',
    formulaChosen: false,
    sourceScanId: null,
    note: '',
    ...fields
  };
  await storeSavedColor(userId, color, photo);
  return color;
}

export async function addInspection(userId, scan, standard, fields) {
  const conditions = { illuminant: 'D65', observer: 10, ...fields };
  const inspection = {
    ...inspect(scan, standard, conditions),
    id: randomUUID(),
    batchLabel: '',
    note: '',
    ...fields
  };
  await storeInspection(userId, inspection);
  return inspection;
}
