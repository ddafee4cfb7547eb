import { inboxPush } from '@aprumo/server/adapters/push';

/** The server's PushService, listing each call as `[name, ...arguments]`. */
export function recordingPush() {
  const calls = [];
  const methods = Object.entries(inboxPush).map(([name, method]) => [
    name,
    (ctx, ...args) => {
      calls.push(JSON.parse(JSON.stringify([name, ...args])));
      return method(ctx, ...args);
    },
  ]);
  return { ...Object.fromEntries(methods), calls };
}
