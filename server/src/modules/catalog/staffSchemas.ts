import { z } from 'zod';
import { clientIdField, createTextField, idField, timestampField, timestampInputField } from '../../http/fields.ts';
import { pageQuery } from '../../http/pagination.ts';
import { imageSchema } from '../media/schemas.ts';
import { dimensionsSchema } from './dimensions.ts';
import { categorySchema } from './schemas.ts';
import { STAFF_STOCK_REASONS, STOCK_REASONS } from './tables.ts';

const MAX_IMAGE_COUNT = 10;
const MAX_VARIANT_COUNT = 40;
const MAX_PRICE_KURUS = 10_000_000;
const MAX_STOCK_DELTA = 1_000_000;

const priceField = z.int().min(1).max(MAX_PRICE_KURUS);
const isUnique = (values: string[]) => new Set(values).size === values.length;
const createDuplicateIssue = (reason: string) => ({ error: 'must not contain duplicates', params: { reason } });

const variantInputSchema = z.object({
  id: idField.optional().meta({ description: 'Absent for a new variant' }),
  label: createTextField(1, 40),
  priceKurus: priceField.meta({ description: 'The regular price' }),
  stock: z.int().min(0).max(MAX_STOCK_DELTA).optional().meta({ description: 'Ignored for an existing variant' }),
  dimensions: dimensionsSchema.partial().optional(),
});

/** Reports each repeated label at its own variant, so that a form can mark the field. */
function reportDuplicateLabels(inputs: { label: string }[], context: z.RefinementCtx): void {
  const labels = inputs.map(({ label }) => label.toLocaleLowerCase('tr'));
  labels.forEach((label, index) => {
    if (labels.indexOf(label) === index) return;
    const params = { reason: 'duplicate_label' };
    context.addIssue({ code: 'custom', path: [index, 'label'], message: 'must be unique', params });
  });
}

const productFieldsSchema = z.object({
  title: createTextField(2, 120),
  category: categorySchema,
  brand: createTextField(1, 60),
  description: createTextField(0, 4000),
  imageIds: z.array(idField).max(MAX_IMAGE_COUNT).refine(isUnique, createDuplicateIssue('duplicate_image')),
  undersideImageId: idField.nullable(),
  variants: z
    .array(variantInputSchema)
    .min(1)
    .max(MAX_VARIANT_COUNT)
    .superRefine(reportDuplicateLabels)
    .refine((inputs) => isUnique(inputs.flatMap((input) => input.id ?? [])), createDuplicateIssue('duplicate_variant'))
    .meta({ description: 'The whole list in display order; an omitted variant is removed' }),
  active: z.boolean().meta({ description: 'True publishes (the default for a new product); false drafts or archives' }),
  notify: z.boolean().meta({ description: 'Notifies the `products` topic when the product is first published' }),
});

export const newProductSchema = productFieldsSchema
  .partial({ description: true, imageIds: true, undersideImageId: true, active: true, notify: true })
  .extend({ id: clientIdField });

export const productChangesSchema = productFieldsSchema.partial().extend({
  loadedVariants: z
    .array(variantInputSchema.omit({ stock: true }).required({ id: true }))
    .max(MAX_VARIANT_COUNT)
    .optional()
    .meta({
      description:
        'The variants as the editor loaded them; 409 `variants_changed` when `variants` would undo a later edit',
    }),
});

export const saleInputSchema = z.object({
  startsAt: timestampInputField.optional().meta({ description: 'An absent or past time starts the sale now' }),
  endsAt: timestampInputField,
  prices: z
    .array(z.object({ variantId: idField, salePriceKurus: priceField }))
    .min(1)
    .max(MAX_VARIANT_COUNT)
    .refine((prices) => isUnique(prices.map((price) => price.variantId)), createDuplicateIssue('duplicate_variant')),
  notify: z.boolean().optional().meta({ description: 'Notifies the `discounts` topic when the sale starts' }),
});

export const stockChangeInputSchema = z.object({
  delta: z
    .int()
    .min(-MAX_STOCK_DELTA)
    .max(MAX_STOCK_DELTA)
    .refine((delta) => delta !== 0, { error: 'must not be 0', params: { reason: 'delta_zero' } }),
  reason: z.enum(STAFF_STOCK_REASONS),
  note: createTextField(0, 200).optional(),
  idempotencyKey: createTextField(1, 100).optional(),
});

export const staffProductListQuery = pageQuery.extend({
  query: z.string().max(100).optional(),
  status: z.enum(['published', 'draft', 'archived', 'low_stock', 'on_sale']).optional(),
});

const productStatusSchema = z.enum(['published', 'draft', 'archived']).meta({ id: 'ProductStatus' });

export const staffProductSummarySchema = z
  .object({
    id: z.string(),
    title: z.string(),
    brand: z.string(),
    category: categorySchema,
    status: productStatusSchema,
    image: z.union([imageSchema, z.null()]),
    priceKurus: z.int().meta({ description: 'The lowest current price among the variants' }),
    stock: z.int(),
    variantCount: z.int(),
    hasLowStock: z.boolean(),
    hasSale: z.boolean().meta({ description: 'A sale is running or scheduled' }),
    isSaleRunning: z.boolean(),
  })
  .meta({ id: 'StaffProductSummary' });

const staffVariantSchema = z
  .object({
    id: z.string(),
    label: z.string(),
    priceKurus: z.int().meta({ description: 'The regular price' }),
    currentPriceKurus: z.int(),
    salePriceKurus: z.int().nullable(),
    lowestRecentPriceKurus: z.int().meta({
      description: 'The lowest price of the 10 days before the sale, or before now; it is struck through in a sale',
    }),
    stock: z.int(),
    dimensions: dimensionsSchema,
  })
  .meta({ id: 'StaffVariant' });

export const staffProductSchema = z
  .object({
    id: z.string(),
    title: z.string(),
    brand: z.string(),
    category: categorySchema,
    description: z.string(),
    active: z.boolean(),
    status: productStatusSchema,
    images: z.array(imageSchema),
    undersideImage: z.union([imageSchema, z.null()]),
    variants: z.array(staffVariantSchema),
    sale: z
      .object({ startsAt: timestampField, endsAt: timestampField, isRunning: z.boolean(), notify: z.boolean() })
      .nullable()
      .meta({ description: 'The running or scheduled sale; `notify` is true while its notification is pending' }),
  })
  .meta({ id: 'StaffProduct' });

export const stockChangeSchema = z
  .object({
    id: z.int(),
    delta: z.int(),
    resultingStock: z.int(),
    reason: z.enum(STOCK_REASONS),
    orderId: z.string().nullable(),
    staffName: z.string().nullable(),
    note: z.string().nullable(),
    createdAt: timestampField,
  })
  .meta({ id: 'StockChange' });

export const pricePeriodSchema = z
  .object({ priceKurus: z.int(), startsAt: timestampField, endsAt: timestampField.nullable() })
  .meta({ id: 'PricePeriod' });

export type VariantInput = z.output<typeof variantInputSchema>;
export type NewProduct = z.output<typeof newProductSchema>;
export type ProductChanges = z.output<typeof productChangesSchema>;
export type SaleInput = z.output<typeof saleInputSchema>;
export type StockChangeInput = z.output<typeof stockChangeInputSchema>;
export type StaffProductListQuery = z.output<typeof staffProductListQuery>;
export type ProductStatus = z.output<typeof productStatusSchema>;
export type StaffProduct = z.output<typeof staffProductSchema>;
