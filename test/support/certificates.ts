import { generateKeyPairSync } from 'node:crypto';
import jsrsasign from 'jsrsasign';

export interface Certified {
  name: string;
  key: string;
  cert: string;
}

/** A P-256 key and its certificate, valid for any date that a test's clock may hold. */
export function certify(
  name: string,
  extensions: object[],
  issuer?: Certified,
): Certified {
  const { privateKey: key, publicKey } = generateKeyPairSync('ec', {
    namedCurve: 'P-256',
    publicKeyEncoding: { type: 'spki', format: 'pem' },
    privateKeyEncoding: { type: 'pkcs8', format: 'pem' },
  });
  const cert = new jsrsasign.KJUR.asn1.x509.Certificate({
    serial: { int: 1 },
    subject: { str: `/CN=${name}` },
    issuer: { str: `/CN=${issuer?.name ?? name}` },
    notbefore: '200101000000Z',
    notafter: '491231000000Z',
    sbjpubkey: publicKey,
    ext: extensions,
    sigalg: 'SHA256withECDSA',
    cakey: issuer?.key ?? key,
  }).getPEM();
  return { name, key, cert };
}

export const AUTHORITY = { extname: 'basicConstraints', cA: true };

/** Self-signed, so nobody trusts it unless told to. */
export function loopbackCertificate(): Certified {
  return certify('localhost', [
    AUTHORITY,
    {
      extname: 'subjectAltName',
      array: [{ dns: 'localhost' }, { ip: '127.0.0.1' }],
    },
  ]);
}
