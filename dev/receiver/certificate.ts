import { Buffer } from 'node:buffer';
import { generateKeyPairSync, sign, X509Certificate } from 'node:crypto';

interface TlsIdentity {
  key: string;
  cert: string;
}

const TAG = {
  integer: 0x02,
  bitString: 0x03,
  octetString: 0x04,
  objectId: 0x06,
  utf8String: 0x0c,
  utcTime: 0x17,
  sequence: 0x30,
  set: 0x31,
  ipAddress: 0x87,
  version: 0xa0,
  extensions: 0xa3,
};
const OID = { ecdsaWithSha256: '2a8648ce3d040302', commonName: '550403', altName: '551d11' };

function encodeDer(tag: number, ...parts: Buffer[]): Buffer {
  const body = Buffer.concat(parts);
  const { length } = body;
  const longForm = length < 0x100 ? [0x81, length] : [0x82, length >> 8, length & 0xff];
  return Buffer.concat([Buffer.from([tag, ...(length < 0x80 ? [length] : longForm)]), body]);
}

function encodeAttribute(objectId: string, ...values: Buffer[]): Buffer {
  return encodeDer(TAG.sequence, encodeDer(TAG.objectId, Buffer.from(objectId, 'hex')), ...values);
}

// Node cannot issue certificates, and a generated one keeps a private key out of the repository.
function createTlsIdentity(): TlsIdentity {
  const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const algorithm = encodeAttribute(OID.ecdsaWithSha256);
  const commonName = encodeAttribute(
    OID.commonName,
    encodeDer(TAG.utf8String, Buffer.from('orbis')),
  );
  const name = encodeDer(TAG.sequence, encodeDer(TAG.set, commonName));
  const times = ['200101000000Z', '491231000000Z'].map((time) =>
    encodeDer(TAG.utcTime, Buffer.from(time)),
  );
  const addresses = encodeDer(TAG.sequence, encodeDer(TAG.ipAddress, Buffer.from([127, 0, 0, 1])));
  const altName = encodeAttribute(OID.altName, encodeDer(TAG.octetString, addresses));
  const body = encodeDer(
    TAG.sequence,
    encodeDer(TAG.version, encodeDer(TAG.integer, Buffer.from([2]))),
    encodeDer(TAG.integer, Buffer.from([1])),
    algorithm,
    name,
    encodeDer(TAG.sequence, ...times),
    name,
    publicKey.export({ type: 'spki', format: 'der' }),
    encodeDer(TAG.extensions, encodeDer(TAG.sequence, altName)),
  );
  const signature = encodeDer(TAG.bitString, Buffer.from([0]), sign('sha256', body, privateKey));
  return {
    key: privateKey.export({ type: 'pkcs8', format: 'pem' }).toString(),
    cert: new X509Certificate(encodeDer(TAG.sequence, body, algorithm, signature)).toString(),
  };
}

let identity: TlsIdentity | undefined;

/** A self-signed certificate for 127.0.0.1, created once per process. */
export function getTlsIdentity(): TlsIdentity {
  identity ??= createTlsIdentity();
  return identity;
}
