import type { MapServices } from '../MapServices';

export const nativeMapServices: MapServices = {};
