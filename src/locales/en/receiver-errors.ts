export const receiverErrors = {
  cancelled: { title: 'Request cancelled', detail: 'Try again.' },
  timeout: {
    title: 'Receiver not reachable',
    detail:
      'It did not answer within 10 seconds. Check that it is switched on and on this network.',
  },
  unreachable: {
    title: 'Receiver not reachable',
    detail:
      'Check the host and web port, that the receiver is on, and that Sidetuner may use the local network.',
  },
  otherDevice: {
    title: 'Receiver not reachable',
    detail:
      'Another device answers at its address, so your password was not sent. Check the host, or add an Away address.',
  },
  slowResponse: {
    title: 'Connection too slow',
    detail:
      'The receiver began to answer but did not finish in time. Move closer to your Wi-Fi and try again.',
  },
  untrustedCertificate: {
    title: 'Certificate not trusted',
    detail:
      'This device does not trust the receiver’s HTTPS certificate. Install a trusted one on the receiver, or use HTTP at home.',
  },
  tlsFailure: {
    title: 'No HTTPS on this port',
    detail: 'Enter the receiver’s HTTPS port (usually 443), or switch HTTPS off.',
  },
  unauthorized: {
    title: 'Check your password',
    detail: 'The receiver did not accept the username or password.',
  },
  forbidden: {
    title: 'This network is not allowed',
    detail:
      'In the receiver’s web interface settings, switch on the login (HTTP authentication) or VPN access.',
  },
  sessionRejected: {
    title: 'Session not accepted',
    detail: 'The receiver rejects its own session. Restart its web interface and try again.',
  },
  redirect: {
    title: 'Redirected to another address',
    detail:
      'Sidetuner does not follow redirects. Enter the final address and HTTPS setting, or sign in to this Wi-Fi first.',
  },
  httpStatus: {
    title: 'Receiver error %{status}',
    detail: 'Try again. If it keeps happening, restart the receiver.',
  },
  truncated: {
    title: 'Answer cut off',
    detail: 'The connection ended before the receiver had finished. Try again.',
  },
  invalidResponse: {
    title: 'Unexpected answer',
    detail:
      'A web page or other data came back instead of the receiver’s. Check the host and web port, or sign in to this Wi-Fi first.',
  },
  tooLarge: {
    title: 'List too large',
    detail:
      'The receiver sent more than Sidetuner can load. Split the bouquet or folder into smaller ones.',
  },
  refused: { title: 'The receiver declined', detail: 'It gave no reason.' },
  fileMissing: {
    title: 'Recording not found',
    detail: 'It was moved or deleted on the receiver. Refresh the list.',
  },
  unknown: {
    title: 'Something went wrong',
    detail: 'Try again. The diagnostics log in Settings has the details.',
  },
};
