import { buildDraft, EMPTY_FORM_VALUES, receiverFormSchema } from './receiver-form';

function buildValues({ home, away, ...values }) {
  return {
    ...EMPTY_FORM_VALUES,
    name: 'Living room',
    ...values,
    home: { ...EMPTY_FORM_VALUES.home, host: 'orbis', ...home },
    away: { ...EMPTY_FORM_VALUES.away, ...away },
  };
}

function listInvalidFields(changes) {
  const { error } = receiverFormSchema.safeParse(buildValues(changes));
  return error?.issues.map(({ path }) => path.join('.')) ?? [];
}

describe('receiverFormSchema', () => {
  it.each([
    { name: 'x'.repeat(40) },
    { name: '📺'.repeat(40) },
    { home: { webPort: '1', streamPort: ' 65535 ' } },
    { username: 'root' },
    { away: { host: ' ', webPort: '' } },
  ])('accepts %j', (changes) => {
    expect(listInvalidFields(changes)).toEqual([]);
  });

  it.each([
    ['name', { name: '  ' }],
    ['name', { name: 'x'.repeat(41) }],
    ['home.host', { home: { host: '' } }],
    ['home.host', { home: { host: 'living room' } }],
    ['home.webPort', { home: { webPort: '0' } }],
    ['home.webPort', { home: { webPort: '' } }],
    ['home.webPort', { home: { webPort: '1e3' } }],
    ['home.streamPort', { home: { streamPort: '65536' } }],
    ['home.streamPort', { home: { streamPort: '80.5' } }],
    ['username', { username: 'root:secret' }],
    ['username', { password: 'secret' }],
    ['username', { streamAuth: true }],
    ['away.host', { away: { host: 'my house' } }],
    ['away.webPort', { away: { host: 'home.example', webPort: '' } }],
  ])('rejects %s in %j', (field, changes) => {
    expect(listInvalidFields(changes)).toEqual([field]);
  });
});

describe('buildDraft', () => {
  it('trims the name and the username, but not the password', () => {
    const draft = buildDraft(
      buildValues({ name: ' Den ', username: 'root ', password: ' secret ' }),
    );

    expect(draft).toMatchObject({
      settings: { name: 'Den', username: 'root' },
      password: ' secret ',
    });
  });

  it('has the default ports, no login and no remote address for a host alone', () => {
    expect(buildDraft(buildValues({}))).toMatchObject({
      settings: { webPort: 80, streamPort: 8001, username: null, remoteAddress: null },
      password: null,
    });
  });
});
