import {
  androidpublisher,
  auth,
  type androidpublisher_v3,
} from '@googleapis/androidpublisher';
import { OAuth2Client } from 'google-auth-library';
import { z } from 'zod';
import { STORE_TIMEOUT_MS, type Store, type StoreSubscription } from './store';

export interface GoogleSettings {
  packageName: string;
  /** The audience and the service account of the Pub/Sub push subscription. */
  pushAudience: string;
  pushAccount: string;
}

export interface ServiceAccount {
  client_email: string;
  private_key: string;
}

export interface GoogleClients {
  publisher: androidpublisher_v3.Androidpublisher;
  pushVerifier: OAuth2Client;
}

/** Credentials are always explicit: the library would otherwise go looking for some. */
export function googleClients(account: ServiceAccount): GoogleClients {
  return {
    publisher: androidpublisher({
      version: 'v3',
      timeout: STORE_TIMEOUT_MS,
      auth: new auth.JWT({
        email: account.client_email,
        key: account.private_key,
        scopes: 'https://www.googleapis.com/auth/androidpublisher',
      }),
    }),
    pushVerifier: new OAuth2Client(),
  };
}

type Access = [status: StoreSubscription['status'], givesAccess: boolean];

const STATES: Record<string, Access> = {
  SUBSCRIPTION_STATE_ACTIVE: ['active', true],
  SUBSCRIPTION_STATE_CANCELED: ['cancelled', true],
  SUBSCRIPTION_STATE_IN_GRACE_PERIOD: ['past_due', true],
  SUBSCRIPTION_STATE_ON_HOLD: ['past_due', false],
  SUBSCRIPTION_STATE_PAUSED: ['cancelled', false],
  SUBSCRIPTION_STATE_EXPIRED: ['cancelled', false],
};
const UNPAID: Access = ['pending', false];

// Google's answers to a token that is made up, another app's, or long expired.
const UNKNOWN_TOKEN = [400, 404, 410];

const purchase = z.object({ purchaseToken: z.string() }).optional();
const pushData = z.object({
  packageName: z.string(),
  subscriptionNotification: purchase,
  voidedPurchaseNotification: purchase,
});

export function googleStore(
  { packageName, pushAudience, pushAccount }: GoogleSettings,
  { publisher, pushVerifier }: GoogleClients,
): Store {
  /** Any Google account can get a token signed, so the sender is checked too. */
  async function isOurPush(authorization = ''): Promise<boolean> {
    const idToken = authorization.replace(/^Bearer /, '');
    const ticket = await pushVerifier
      .verifyIdToken({ idToken, audience: pushAudience })
      .catch(() => undefined);
    const sender = ticket?.getPayload();
    return sender?.email === pushAccount && sender.email_verified === true;
  }

  async function fetchPurchase(
    token: string,
  ): Promise<androidpublisher_v3.Schema$SubscriptionPurchaseV2 | undefined> {
    try {
      const { subscriptionsv2 } = publisher.purchases;
      return (await subscriptionsv2.get({ packageName, token })).data;
    } catch (error) {
      const { status = 0 } = error as { status?: number };
      if (UNKNOWN_TOKEN.includes(status)) return undefined;
      throw error;
    }
  }

  return {
    // Google's token is opaque: reading it is what proves it.
    verifyReceipt: (token) => Promise.resolve({ id: token }),

    async verifyNotification({
      payload,
      authorization,
    }): Promise<{ id?: string } | undefined> {
      if (!(await isOurPush(authorization))) return undefined;
      const { data } = pushData.safeParse(
        JSON.parse(Buffer.from(payload, 'base64').toString()),
      );
      if (data?.packageName !== packageName) return {};
      const about =
        data.subscriptionNotification ?? data.voidedPurchaseNotification;
      return { id: about?.purchaseToken };
    },

    async read(token): Promise<StoreSubscription | undefined> {
      const found = await fetchPurchase(token);
      const item = found?.lineItems?.[0];
      if (!found || !item?.productId) return undefined;
      const { productId, expiryTime } = item;
      const [status, givesAccess] =
        STATES[found.subscriptionState ?? ''] ?? UNPAID;
      const periodEnd = expiryTime ? new Date(expiryTime) : null;
      // Set when the owner subscribed again from the Play Store itself.
      const earlier = found.outOfAppPurchaseContext;
      const account =
        found.externalAccountIdentifiers ??
        earlier?.expiredExternalAccountIdentifiers;
      const waits =
        found.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING';

      async function acknowledge(): Promise<void> {
        await publisher.purchases.subscriptions.acknowledge({
          packageName,
          subscriptionId: productId,
          token,
        });
      }

      return {
        productId,
        accountToken: account?.obfuscatedExternalAccountId ?? undefined,
        replacesId:
          found.linkedPurchaseToken ??
          earlier?.expiredPurchaseToken ??
          undefined,
        status,
        periodEnd,
        premiumUntil: givesAccess ? periodEnd : null,
        acknowledge: givesAccess && waits ? acknowledge : undefined,
      };
    },
  };
}
