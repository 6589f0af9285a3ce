import { X509Certificate } from 'node:crypto';
import jsrsasign from 'jsrsasign';
import { exportPrivateKey, generateEcKeyPair } from './keys';

/** The certificate is self-signed when `issuer` is omitted. */
export function createCertificate(name, extensions, issuer = undefined) {
  const { publicKey, privateKey } = generateEcKeyPair();
  const pem = new jsrsasign.KJUR.asn1.x509.Certificate({
    serial: { int: 1 },
    subject: { str: `/CN=${name}` },
    issuer: { str: `/CN=${issuer?.name ?? name}` },
    notbefore: '200101000000Z',
    notafter: '491231000000Z',
    sbjpubkey: publicKey.export({ type: 'spki', format: 'pem' }),
    ext: extensions,
    sigalg: 'SHA256withECDSA',
    cakey: exportPrivateKey(issuer?.privateKey ?? privateKey),
  }).getPEM();
  return { name, privateKey, der: new X509Certificate(pem).raw };
}
