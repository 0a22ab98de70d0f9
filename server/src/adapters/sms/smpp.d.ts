// The smpp package has no type declarations; these cover the part that smppSmsSender.ts uses.
declare module 'smpp' {
  import type { EventEmitter } from 'node:events';

  type Command = (parameters: object, onResponse: (response: { command_status: number }) => void) => boolean;

  export interface Session extends EventEmitter {
    bind_transmitter: Command;
    submit_sm: Command;
    unbind: Command;
    destroy(): void;
  }

  export function connect(options: { url: string; servername?: string; ca?: string }): Session;
}
