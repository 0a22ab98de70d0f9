import { z } from 'zod';

export const imageSchema = z
  .object({
    id: z.string(),
    url: z.string().meta({ description: 'Relative to the API address. Append ?size=small, medium or large.' }),
    placeholder: z.string().meta({ description: 'A base64 ThumbHash' }),
  })
  .meta({ id: 'Image' });

export type Image = z.output<typeof imageSchema>;

export const uploadSchema = imageSchema.partial({ placeholder: true }).meta({ id: 'Upload' });

export type Upload = z.output<typeof uploadSchema>;
