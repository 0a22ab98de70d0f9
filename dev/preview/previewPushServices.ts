import type { PushServices } from '../../src/services/PushServices';

export const previewPushServices: PushServices = {};
