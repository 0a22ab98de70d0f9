import type { PushGateway } from '../../src/adapters/push/PushGateway.ts';
import type { ServerDependencies } from '../../src/dependencies.ts';
import type { Outbox } from './Outbox.ts';

export class FakePushGateway implements PushGateway {
  constructor(
    private readonly outbox: Outbox,
    private readonly dependencies: Pick<ServerDependencies, 'database' | 'clock' | 'logger'>,
  ) {}
}
