import { generateKeyPairSync, sign, X509Certificate } from 'node:crypto';
import jsrsasign from 'jsrsasign';

const APPLE_INTERMEDIATE_OID = '1.2.840.113635.100.6.2.1';
const APPLE_LEAF_OID = '1.2.840.113635.100.6.11.1';

interface Identity {
  name: string;
  publicKey: string;
  privateKey: string;
}

export interface CertificateChain {
  rootCertificate: Buffer;
  /** Signs as the App Store does: ES256, with the chain in the `x5c` header. */
  signPayload: (payload: object) => string;
}

export function createIdentity(name: string): Identity {
  const keyPair = generateKeyPairSync('ec', {
    namedCurve: 'P-256',
    publicKeyEncoding: { type: 'spki', format: 'pem' },
    privateKeyEncoding: { type: 'pkcs8', format: 'pem' },
  });
  return { name, ...keyPair };
}

export function signJwt(payload: object, { privateKey }: Identity, header: object): string {
  const content = [{ alg: 'ES256', ...header }, payload]
    .map((part) => Buffer.from(JSON.stringify(part)).toString('base64url'))
    .join('.');
  const signature = sign('sha256', Buffer.from(content), { key: privateKey, dsaEncoding: 'ieee-p1363' });
  return `${content}.${signature.toString('base64url')}`;
}

function issueCertificate(
  subject: Identity,
  issuer: Identity,
  extensions: { extname: string; [key: string]: unknown }[],
): Buffer {
  const certificate = new jsrsasign.KJUR.asn1.x509.Certificate({
    version: 3,
    serial: { int: 1 },
    issuer: { str: `/CN=${issuer.name}` },
    subject: { str: `/CN=${subject.name}` },
    notbefore: '200101000000Z',
    notafter: '491231000000Z',
    sbjpubkey: subject.publicKey,
    ext: extensions,
    sigalg: 'SHA256withECDSA',
    cakey: issuer.privateKey,
  });
  return new X509Certificate(certificate.getPEM()).raw;
}

/** A new root, intermediate and leaf with the extensions that the App Store's library requires. */
export function createCertificateChain(): CertificateChain {
  const root = createIdentity('Test root');
  const intermediate = createIdentity('Test intermediate');
  const leaf = createIdentity('Test leaf');
  const authorityExtension = { extname: 'basicConstraints', cA: true };
  const rootCertificate = issueCertificate(root, root, [authorityExtension]);
  const x5c = [
    issueCertificate(leaf, intermediate, [{ extname: APPLE_LEAF_OID, extn: '0500' }]),
    issueCertificate(intermediate, root, [authorityExtension, { extname: APPLE_INTERMEDIATE_OID, extn: '0500' }]),
    rootCertificate,
  ].map((certificate) => certificate.toString('base64'));
  return { rootCertificate, signPayload: (payload) => signJwt(payload, leaf, { x5c }) };
}
