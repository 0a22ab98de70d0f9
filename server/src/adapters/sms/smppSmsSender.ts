import type { SmppConfig } from '../../config.ts';
import type { SmsSender } from './SmsSender.ts';

export function createSmppSmsSender(_config: SmppConfig): SmsSender {
  throw new Error('createSmppSmsSender is not implemented');
}
