// The package ships no types. This is the part of it that we call.
declare module 'smpp' {
  import type { EventEmitter } from 'node:events';

  type Command = (
    fields: Record<string, string | number>,
    onReply: (reply: { command_status: number }) => void,
  ) => boolean;

  export interface Session extends EventEmitter {
    bind_transmitter: Command;
    submit_sm: Command;
    unbind: Command;
    destroy(): void;
  }

  const smpp: {
    connect(options: { url: string; signal: AbortSignal }): Session;
  };
  export default smpp;
}
