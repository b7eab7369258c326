import { KeyObject, randomBytes, subtle } from "node:crypto";
import * as x509 from "@peculiar/x509";

const ECDSA = { name: "ECDSA", namedCurve: "P-256", hash: "SHA-256" };
const RSA = {
  name: "RSASSA-PKCS1-v1_5",
  hash: "SHA-256",
  modulusLength: 2048,
  publicExponent: new Uint8Array([1, 0, 1]),
};

export const CERTIFICATE_EXPIRY = "2045-01-01T00:00:00Z";

/** Without an issuer, the certificate is self-signed. */
async function createCertificate(name, { issuer, algorithm = ECDSA, extensions = [] }) {
  const keys = await subtle.generateKey(algorithm, true, ["sign", "verify"]);
  const subject = `O=Loopback, CN=${name}`;
  const certificate = await x509.X509CertificateGenerator.create({
    subject,
    extensions,
    issuer: issuer?.subject ?? subject,
    serialNumber: `01${randomBytes(8).toString("hex")}`,
    notBefore: new Date("2020-01-01T00:00:00Z"),
    notAfter: new Date(CERTIFICATE_EXPIRY),
    publicKey: keys.publicKey,
    signingKey: (issuer?.keys ?? keys).privateKey,
    signingAlgorithm: ECDSA,
  });
  return {
    subject,
    keys,
    certificatePem: certificate.toString("pem"),
    keyPem: KeyObject.from(keys.privateKey).export({ type: "pkcs8", format: "pem" }),
  };
}

/** Returns a new authority, the certificates that it issues, and one that it does not. */
export async function createCertificates() {
  const issuer = await createCertificate("Test CA", {
    extensions: [new x509.BasicConstraintsExtension(true, undefined, true)],
  });
  const serverName = new x509.SubjectAlternativeNameExtension([{ type: "ip", value: "127.0.0.1" }]);
  return {
    authority: issuer,
    server: await createCertificate("Bank", { issuer, extensions: [serverName] }),
    transport: await createCertificate("Operator", { issuer }),
    signing: await createCertificate("Operator seal", { issuer, algorithm: RSA }),
    untrusted: await createCertificate("Untrusted", {}),
  };
}
