import { z } from 'zod';
import { TEXT_LIMITS } from '../../constants/limits.js';
import { t } from '../../i18n.js';
import { FORMULAS } from '../color/index.js';
import { text, typedLab, typedNumber } from './fields.js';

const note = text(TEXT_LIMITS.note);

// Null, the record's present photo `{ id }`, or a newly picked one `{ asset }`.
const photo = z.any();

export const scanNoteSchema = z.object({ note, photo });

export const savedColorSchema = z.object({
  name: text(TEXT_LIMITS.name).refine(Boolean, { error: () => t('Enter a name') }),
  folder: text(TEXT_LIMITS.folder),
  isStandard: z.boolean(),
  toleranceDE: typedNumber(0.1, 10),
  toleranceFormula: z.enum(FORMULAS),
  note,
  photo
});

export const inspectionSchema = z.object({ batchLabel: text(TEXT_LIMITS.batchLabel), note });

export const typedLabsSchema = z.object({ labs: z.array(typedLab) });

export const driftSchema = z.object({ driftDE: typedNumber(0, 10) });

export const deletionSchema = z.object({
  confirmation: z
    .string()
    .trim()
    .pipe(z.literal('DELETE', { error: () => t('Type DELETE, in capitals') }))
});
