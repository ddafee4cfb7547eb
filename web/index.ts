import { startI18n } from '@aprumo/client/locales/i18n';
import { account } from '@aprumo/client/locales/pt-br/account';
import { appointments } from '@aprumo/client/locales/pt-br/appointments';
import { auth } from '@aprumo/client/locales/pt-br/auth';
import { booking } from '@aprumo/client/locales/pt-br/booking';
import { common } from '@aprumo/client/locales/pt-br/common';
import { device } from '@aprumo/client/locales/pt-br/device';
import { invites } from '@aprumo/client/locales/pt-br/invites';
import { link } from '@aprumo/client/locales/pt-br/link';
import { navigation } from '@aprumo/client/locales/pt-br/navigation';
import { site } from '@aprumo/client/locales/pt-br/site';
import { visit } from '@aprumo/client/locales/pt-br/visit';
import { registerRootComponent } from 'expo';
import { Site } from './site';

startI18n({
  account,
  appointments,
  auth,
  booking,
  common,
  device,
  invites,
  link,
  navigation,
  site,
  visit,
});
registerRootComponent(Site);
