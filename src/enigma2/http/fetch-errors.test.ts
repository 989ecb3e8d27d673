import { classifyFetchError } from './fetch-errors';

it.each([
  [
    'java.security.cert.CertPathValidatorException: Trust anchor for certification path not found.',
    'untrustedCertificate',
  ],
  [
    'javax.net.ssl.SSLPeerUnverifiedException: Hostname tls.home not verified',
    'untrustedCertificate',
  ],
  ['The certificate for this server is invalid.', 'untrustedCertificate'],
  ['Das Zertifikat für diesen Server ist ungültig.', 'untrustedCertificate'],
  ['javax.net.ssl.SSLException: Unable to parse TLS packet header', 'tlsFailure'],
  ['A TLS error caused the secure connection to fail.', 'tlsFailure'],
  ['Es ist ein SSL-Fehler aufgetreten.', 'tlsFailure'],
  ['java.net.ConnectException: Failed to connect to tls.home/10.0.0.2:443', 'unreachable'],
  ['Could not connect to the server.', 'unreachable'],
])('classifies the native message %j as %s', (message, kind) => {
  expect(
    classifyFetchError(new Error(`fetch failed: ${message}`), 'https://tls.home:443/web/about')
      .kind,
  ).toBe(kind);
});
