import { X509Certificate, generateKeyPairSync, randomInt } from 'node:crypto';
import { createServer } from 'node:http';
import {
  AppStoreServerAPIClient,
  SignedDataVerifier,
} from '@apple/app-store-server-library';
import { appleStore } from '@aprumo/server/adapters/stores/apple';
import { googleStore } from '@aprumo/server/adapters/stores/google';
import { androidpublisher } from '@googleapis/androidpublisher';
import express from 'express';
import { OAuth2Client } from 'google-auth-library';
import jwt from 'jsonwebtoken';
import { AUTHORITY, certify } from './certificates';
import { listen } from './listen';

const APP = 'br.com.aprumo.app';
const APPLE_APP_ID = 6400000000;
const PUSH = { pushAudience: 'aprumo', pushAccount: 'push@aprumo.example' };

/** A purchase's `state` as Apple's status and as Google's. */
const STATES = {
  active: [1, 'ACTIVE'],
  cancelled: [1, 'CANCELED'],
  expired: [2, 'EXPIRED'],
  on_hold: [3, 'ON_HOLD'],
  grace: [4, 'IN_GRACE_PERIOD'],
  refunded: [5, 'EXPIRED'],
  pending: [undefined, 'PENDING'],
};

/** A chain shaped like Apple's, and a function that signs with it. */
export function appleChain() {
  const marked = (extname) => ({ extname, extn: '0500' });
  const root = certify('Root', [AUTHORITY]);
  const middle = certify(
    'Intermediate',
    [AUTHORITY, marked('1.2.840.113635.100.6.2.1')],
    root,
  );
  const leaf = certify('Leaf', [marked('1.2.840.113635.100.6.11.1')], middle);
  const x5c = [leaf, middle, root].map(({ cert }) =>
    new X509Certificate(cert).raw.toString('base64'),
  );
  return {
    root: Buffer.from(root.cert),
    sign: (payload) =>
      jwt.sign({ signedDate: Date.now(), ...payload }, leaf.key, {
        algorithm: 'ES256',
        header: { alg: 'ES256', x5c },
      }),
  };
}

export const rsaKeys = () =>
  generateKeyPairSync('rsa', {
    modulusLength: 2048,
    publicKeyEncoding: { type: 'spki', format: 'pem' },
    privateKeyEncoding: { type: 'pkcs8', format: 'pem' },
  });

const chain = appleChain();
const googleKeys = rsaKeys();

export const appleReceipt = (purchase, { sign } = chain) =>
  sign({
    originalTransactionId: purchase.id,
    bundleId: purchase.app,
    environment: purchase.environment,
    productId: purchase.productId,
    appAccountToken: purchase.accountToken,
    expiresDate: Date.parse(purchase.expires),
    revocationDate: purchase.state === 'refunded' ? Date.now() : undefined,
  });

export const appleNotification = (purchase, signer = chain) => ({
  signedPayload: signer.sign({
    notificationType: 'DID_RENEW',
    data: {
      bundleId: purchase.app,
      environment: purchase.environment,
      appAppleId:
        purchase.environment === 'Production' ? APPLE_APP_ID : undefined,
      signedTransactionInfo: appleReceipt(purchase, signer),
    },
  }),
});

export const googleNotification = (purchase) => ({
  message: {
    data: btoa(
      JSON.stringify({
        packageName: purchase.app,
        subscriptionNotification: { purchaseToken: purchase.id },
      }),
    ),
  },
});

export function pushHeaders(claims = {}, { privateKey } = googleKeys) {
  const sender = {
    iss: 'https://accounts.google.com',
    aud: PUSH.pushAudience,
    email: PUSH.pushAccount,
    email_verified: true,
    ...claims,
  };
  const options = { algorithm: 'RS256', keyid: 'test', expiresIn: '1h' };
  return { Authorization: `Bearer ${jwt.sign(sender, privateKey, options)}` };
}

const appleStatus = (purchase) => ({
  originalTransactionId: purchase.id,
  status: STATES[purchase.state][0],
  signedTransactionInfo: appleReceipt(purchase),
  signedRenewalInfo: chain.sign({
    environment: purchase.environment,
    autoRenewStatus: purchase.state === 'cancelled' ? 0 : 1,
    gracePeriodExpiresDate:
      purchase.graceEnds && Date.parse(purchase.graceEnds),
  }),
});

const googleStatus = (purchase) => ({
  subscriptionState: `SUBSCRIPTION_STATE_${STATES[purchase.state][1]}`,
  acknowledgementState: `ACKNOWLEDGEMENT_STATE_${purchase.acknowledged ? 'ACKNOWLEDGED' : 'PENDING'}`,
  lineItems: [
    {
      productId: purchase.productId,
      expiryTime: purchase.graceEnds ?? purchase.expires,
    },
  ],
  externalAccountIdentifiers: purchase.accountToken && {
    obfuscatedExternalAccountId: purchase.accountToken,
  },
  linkedPurchaseToken: purchase.replaces,
});

/** Both stores' server APIs. A purchase that is `down` fails; its `delay` holds an answer back. */
function storeApis(purchases) {
  const play = `/androidpublisher/v3/applications/${APP}/purchases`;
  const answer = (reply) => async (request, response) => {
    const purchase = purchases.get(request.params.id.split(':')[0]);
    if (purchase?.app !== APP) return response.status(404).json({});
    if (purchase.down) return response.status(503).json({});
    const body = reply(purchase);
    await purchase.delay?.();
    response.json(body);
  };
  return express()
    .get(
      '/inApps/v1/subscriptions/:id',
      answer((purchase) => ({
        data: [{ lastTransactions: [appleStatus(purchase)] }],
      })),
    )
    .get(`${play}/subscriptionsv2/tokens/:id`, answer(googleStatus))
    .post(
      `${play}/subscriptions/:product/tokens/:id`,
      answer((purchase) => void (purchase.acknowledged = true)),
    )
    .get('/certs', (_request, response) =>
      response.json({ test: googleKeys.publicKey }),
    );
}

/** Our real adapters on the stores' real libraries, talking to a local server. */
export async function startAppStores() {
  const purchases = new Map();
  const http = createServer(storeApis(purchases));
  const url = `http://${await listen(http)}`;

  class LocalApi extends AppStoreServerAPIClient {
    makeFetchRequest(path, _query, method, body, headers) {
      return fetch(url + path, { method, body, headers });
    }
  }
  const apple = appleStore(
    ['Production', 'Sandbox'].map((name) => ({
      name,
      verifier: new SignedDataVerifier(
        [chain.root],
        false,
        name,
        APP,
        APPLE_APP_ID,
      ),
      api: new LocalApi(
        certify('Key', [AUTHORITY]).key,
        'key',
        'issuer',
        APP,
        name,
      ),
    })),
  );
  const client = new OAuth2Client({
    endpoints: { oauth2FederatedSignonPemCertsUrl: `${url}/certs` },
  });
  client.setCredentials({ access_token: 'fixed' });
  const google = googleStore(
    { packageName: APP, ...PUSH },
    {
      publisher: androidpublisher({
        version: 'v3',
        rootUrl: url,
        auth: client,
        retry: false,
      }),
      pushVerifier: client,
    },
  );

  return {
    adapters: { apple, google },
    /** Change the purchase's fields, and the store tells of the change. */
    sell(fields) {
      const purchase = {
        id: String(randomInt(1e12)),
        app: APP,
        environment: 'Production',
        productId: 'premium_monthly',
        state: 'active',
        ...fields,
      };
      purchases.set(purchase.id, purchase);
      return purchase;
    },
    stop: () => http.close().closeAllConnections(),
  };
}
