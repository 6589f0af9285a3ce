import { SignJWT } from 'jose';
import { createCertificate } from './certificates';

const AUTHORITY_EXTENSION = { extname: 'basicConstraints', cA: true, critical: true };
// Apple's verifier requires these marker extensions, whose value is an ASN.1 NULL.
const INTERMEDIATE_EXTENSION = { extname: '1.2.840.113635.100.6.2.1', extn: '0500' };
const LEAF_EXTENSION = { extname: '1.2.840.113635.100.6.11.1', extn: '0500' };

/** Signs payloads as the App Store does: ES256, with a chain of three certificates in the header. */
export function createAppStoreSigner() {
  const root = createCertificate('Test Root', [AUTHORITY_EXTENSION]);
  const intermediate = createCertificate('Test Intermediate', [AUTHORITY_EXTENSION, INTERMEDIATE_EXTENSION], root);
  const leaf = createCertificate('Test Leaf', [LEAF_EXTENSION], intermediate);
  const x5c = [leaf, intermediate, root].map(({ der }) => der.toString('base64'));
  return {
    rootCertificate: root.der,
    signPayload: (payload) => new SignJWT(payload).setProtectedHeader({ alg: 'ES256', x5c }).sign(leaf.privateKey),
  };
}
