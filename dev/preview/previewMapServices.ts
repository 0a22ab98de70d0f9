import type { MapServices } from '../../src/services/MapServices';

export const previewMapServices: MapServices = {};
