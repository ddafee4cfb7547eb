import { diskFileStore } from '../adapters/files';
import { smtpMailer } from '../adapters/mailer';
import { inboxPush } from '../adapters/push';
import { smppSender } from '../adapters/sms';
import { appleEnvironments, appleStore } from '../adapters/stores/apple';
import { googleClients, googleStore } from '../adapters/stores/google';
import type { Adapters } from '../context';
import type { Settings } from '../settings';

export function realAdapters(settings: Settings): Adapters {
  const { smpp, apple, google } = settings;
  return {
    clock: () => new Date(),
    push: inboxPush,
    mailer: smtpMailer(settings.smtp),
    sms: smpp ? smppSender(smpp) : null,
    files: diskFileStore(settings.photoDirectory),
    stores: {
      apple: apple && appleStore(appleEnvironments(apple)),
      google:
        google && googleStore(google, googleClients(google.serviceAccount)),
    },
  };
}
