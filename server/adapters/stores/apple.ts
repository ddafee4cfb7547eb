import {
  APIException,
  AppStoreServerAPIClient,
  AutoRenewStatus,
  Environment,
  SignedDataVerifier,
  Status,
  VerificationException,
  VerificationStatus,
  type JWSRenewalInfoDecodedPayload,
  type JWSTransactionDecodedPayload,
  type LastTransactionsItem,
} from '@apple/app-store-server-library';
import pTimeout from 'p-timeout';
import { STORE_TIMEOUT_MS, type Store, type StoreSubscription } from './store';

export interface AppleSettings {
  bundleId: string;
  appId: number;
  rootCertificate: Buffer;
  privateKey: string;
  keyId: string;
  issuerId: string;
}

export interface AppleEnvironment {
  name: string;
  verifier: SignedDataVerifier;
  api: AppStoreServerAPIClient;
}

/** App Review buys in Sandbox against the production server, so both count. */
export function appleEnvironments(settings: AppleSettings): AppleEnvironment[] {
  const { bundleId, appId, privateKey, keyId, issuerId } = settings;
  const roots = [settings.rootCertificate];
  return [Environment.PRODUCTION, Environment.SANDBOX].map((name) => ({
    name,
    verifier: new SignedDataVerifier(roots, true, name, bundleId, appId),
    api: new AppStoreServerAPIClient(
      privateKey,
      keyId,
      issuerId,
      bundleId,
      name,
    ),
  }));
}

function isForgery(error: unknown): boolean {
  return (
    error instanceof VerificationException &&
    error.status !== VerificationStatus.RETRYABLE_VERIFICATION_FAILURE
  );
}

/** The id carries the environment, since it must be read again from the same one. */
async function idIn(
  { name, verifier }: AppleEnvironment,
  signedTransaction: string,
): Promise<{ id: string }> {
  const transaction =
    await verifier.verifyAndDecodeTransaction(signedTransaction);
  return { id: `${name}:${transaction.originalTransactionId}` };
}

async function lastTransaction(
  { api }: AppleEnvironment,
  originalId: string,
): Promise<LastTransactionsItem | undefined> {
  try {
    const { data = [] } = await pTimeout(
      api.getAllSubscriptionStatuses(originalId),
      {
        milliseconds: STORE_TIMEOUT_MS,
      },
    );
    return data
      .flatMap((group) => group.lastTransactions ?? [])
      .find((item) => item.originalTransactionId === originalId);
  } catch (error) {
    if (error instanceof APIException && error.httpStatusCode === 404) {
      return undefined;
    }
    throw error;
  }
}

function dateOf(epochMs: number | undefined): Date | null {
  return epochMs ? new Date(epochMs) : null;
}

function accessOf(
  status: LastTransactionsItem['status'],
  transaction: JWSTransactionDecodedPayload,
  renewal: JWSRenewalInfoDecodedPayload,
): Pick<StoreSubscription, 'status' | 'premiumUntil'> {
  const renews = renewal.autoRenewStatus === AutoRenewStatus.ON;
  switch (transaction.revocationDate ? Status.REVOKED : status) {
    case Status.ACTIVE:
      return {
        status: renews ? 'active' : 'cancelled',
        premiumUntil: dateOf(transaction.expiresDate),
      };
    case Status.BILLING_GRACE_PERIOD:
      return {
        status: 'past_due',
        premiumUntil: dateOf(renewal.gracePeriodExpiresDate),
      };
    case Status.BILLING_RETRY:
      return { status: 'past_due', premiumUntil: null };
    default:
      return { status: 'cancelled', premiumUntil: null };
  }
}

export function appleStore(environments: AppleEnvironment[]): Store {
  async function inAnyEnvironment<T>(
    verify: (environment: AppleEnvironment) => Promise<T>,
  ): Promise<T | undefined> {
    for (const environment of environments) {
      try {
        return await verify(environment);
      } catch (error) {
        if (!isForgery(error)) throw error;
      }
    }
    return undefined;
  }

  return {
    verifyReceipt: (token) =>
      inAnyEnvironment((environment) => idIn(environment, token)),

    async verifyNotification({
      payload,
    }): Promise<{ id?: string } | undefined> {
      return inAnyEnvironment(async (environment) => {
        const { data } =
          await environment.verifier.verifyAndDecodeNotification(payload);
        return data?.signedTransactionInfo
          ? idIn(environment, data.signedTransactionInfo)
          : {};
      });
    },

    async read(id): Promise<StoreSubscription | undefined> {
      const [name, originalId = ''] = id.split(':');
      const environment = environments.find((each) => each.name === name);
      if (!environment) return undefined;
      const last = await lastTransaction(environment, originalId);
      if (!last?.signedTransactionInfo || !last.signedRenewalInfo) {
        return undefined;
      }
      const { verifier } = environment;
      const [transaction, renewal] = await Promise.all([
        verifier.verifyAndDecodeTransaction(last.signedTransactionInfo),
        verifier.verifyAndDecodeRenewalInfo(last.signedRenewalInfo),
      ]);
      return {
        productId: transaction.productId ?? '',
        accountToken: transaction.appAccountToken?.toLowerCase(),
        periodEnd: dateOf(transaction.expiresDate),
        ...accessOf(last.status, transaction, renewal),
      };
    },
  };
}
