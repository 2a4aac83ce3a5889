import { z } from 'zod';
import { FORMULAS } from '../color/index.js';
import { parseTypedNumber } from '../text/numbers.js';

export const DEFAULT_TOLERANCE = 1;

// Limits count characters, so an emoji counts once.
const text = (limit) =>
  z
    .string()
    .trim()
    .normalize()
    .refine((value) => [...value].length <= limit, `Use at most ${limit} characters`);

const typedNumber = (min, max) => {
  const message = `Enter a number from ${min} to ${max}`;
  return z
    .string()
    .transform(parseTypedNumber)
    .pipe(z.number(message).min(min, message).max(max, message));
};

const note = text(500);
// Null, the record's present photo `{ id }`, or a newly picked one `{ asset }`.
const photo = z.any();

export const scanNoteSchema = z.object({ note, photo });

export const savedColorSchema = z.object({
  name: text(60).refine(Boolean, 'Enter a name'),
  folder: text(40),
  isStandard: z.boolean(),
  toleranceDE: typedNumber(0.1, 10),
  toleranceFormula: z.enum(FORMULAS),
  note,
  photo
});

export const inspectionSchema = z.object({ batchLabel: text(40), note });

// L passes 100 where reflectance does: 120% gives 107.3.
const typedLab = z.object({
  L: typedNumber(0, 110),
  a: typedNumber(-200, 200),
  b: typedNumber(-200, 200)
});

export const typedLabsSchema = z.object({ labs: z.array(typedLab) });

export const driftSchema = z.object({ driftDE: typedNumber(0, 10) });

export const deletionSchema = z.object({
  confirmation: z.string().trim().pipe(z.literal('DELETE', 'Type DELETE, in capitals'))
});
