import type { StaffVideo } from '../../api/staffVideos';

export type VideoFormValues = Pick<StaffVideo, 'title' | 'published' | 'spot' | 'products'> & {
  /** As typed, such as "#ollie, rail". */
  tags: string;
};

export const EMPTY_VIDEO_VALUES: VideoFormValues = { title: '', tags: '', published: true, spot: null, products: [] };

export function toVideoFormValues({ title, tags, published, spot, products }: StaffVideo): VideoFormValues {
  return { title, tags: tags.map((tag) => `#${tag}`).join(' '), published, spot, products };
}

export function toVideoBody({ title, tags, published, spot, products }: VideoFormValues) {
  return {
    title,
    tags: tags.split(/[\s,#]+/).filter(Boolean),
    published,
    spotId: spot?.id ?? null,
    productIds: products.map((product) => product.id),
  };
}
