import tls, { type ConnectionOptions } from 'node:tls';

const connectTls = tls.connect;

afterEach(() => {
  tls.connect = connectTls;
});

/** Makes `fetch` trust the PEM `certificate` until the test ends, as if the user had installed it. */
export function trustCertificate(certificate: string): void {
  jest
    .spyOn(tls, 'connect')
    .mockImplementation((options: unknown) =>
      connectTls({ ...(options as ConnectionOptions), ca: certificate }),
    );
}
