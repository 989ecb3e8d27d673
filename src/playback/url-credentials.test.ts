import { moveCredentialsToHeader } from './url-credentials';

it('decodes the login as UTF-8 bytes', () => {
  expect(moveCredentialsToHeader('http://root:%40%C3%A4@127.0.0.1:8001/1:0')).toEqual({
    uri: 'http://127.0.0.1:8001/1:0',
    headers: { Authorization: 'Basic cm9vdDpAw6Q=' },
  });
});

it('takes no login from the path or the query', () => {
  expect(moveCredentialsToHeader('http://127.0.0.1/file?file=a@b.ts')).toEqual({
    uri: 'http://127.0.0.1/file?file=a@b.ts',
    headers: {},
  });
});
