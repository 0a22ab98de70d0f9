import type { Config } from '../../config.ts';

type SharedResource = 'products' | 'spots' | 'videos';

export const getSharePath = (resource: SharedResource, id: string) => `/share/${resource}/${id}`;

/** The absolute address of the public page of `id`. */
export const getShareUrl = (config: Config, resource: SharedResource, id: string) =>
  config.publicUrl + getSharePath(resource, id);
