import { z } from 'zod';

import { paintSchema, type Paint } from './paint';
import { parsePigmentCodes } from './pigment-codes';
import { createNameSchema, truncateText } from './text';

export const MAX_PAINT_NAME_LENGTH = 60;
const MAX_PIGMENT_COUNT = 8;

export const CUSTOM_PAINT_DEFAULTS: Omit<Paint, 'id' | 'name' | 'hex' | 'transparency'> = {
  brand: null,
  aliases: [],
  collection: null,
  colorSource: 'user',
  pigments: [],
  staining: 'medium',
  granulating: false,
  specialType: 'none',
  lightfast: null,
  note: '',
  isCustom: true,
};

/** The fields that the painter sets. An omitted optional field keeps its stored or default value. */
export const customPaintInputSchema = z.object({
  ...paintSchema
    .pick({ brand: true, staining: true, specialType: true, lightfast: true, note: true })
    .partial().shape,
  ...paintSchema.pick({ pigments: true, transparency: true, granulating: true }).shape,
  name: createNameSchema(MAX_PAINT_NAME_LENGTH),
  hex: z
    .string()
    .regex(/^#[0-9A-F]{6}$/i, 'Enter a colour such as #4C8C3A')
    .toUpperCase(),
});

export type CustomPaintInput = z.infer<typeof customPaintInputSchema>;

const pigmentTextSchema = z.string().transform((text, context) => {
  const { codes, unrecognizedText } = parsePigmentCodes(text);
  if (unrecognizedText !== '') {
    const excerpt = truncateText(unrecognizedText, 24);
    context.addIssue(`“${excerpt}” isn't a pigment code. Codes look like PB29 or PBr7`);
  } else if (codes.length > MAX_PIGMENT_COUNT) {
    context.addIssue(`Enter up to ${MAX_PIGMENT_COUNT} pigment codes`);
  }
  return codes;
});

/** Parses the form's values, in which `pigments` is free text, to a CustomPaintInput. */
export const customPaintFormSchema = customPaintInputSchema.extend({ pigments: pigmentTextSchema });

export type CustomPaintFormValues = z.input<typeof customPaintFormSchema>;
