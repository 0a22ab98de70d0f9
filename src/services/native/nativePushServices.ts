import type { PushServices } from '../PushServices';

export const nativePushServices: PushServices = {};
