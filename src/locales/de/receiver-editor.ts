import type { receiverEditor as english } from '../en/receiver-editor';

export const receiverEditor: typeof english = {
  name: 'Name',
  namePlaceholder: 'Wohnzimmer',
  username: 'Benutzername',
  password: 'Passwort',
  optional: 'Optional',
  streamAuth: 'Stream-Anmeldung verwenden',
  streamAuthDetail: 'Passwort auch bei Streams senden',
  streamWithoutEncryption: 'Unverschlüsselt streamen',
  streamWithoutEncryptionDetail: 'Die meisten Receiver haben kein HTTPS am Stream-Port',
  locations: { home: 'Zu Hause', away: 'Unterwegs' },
  home: {
    host: 'Host',
    hostPlaceholder: 'IP-Adresse oder Name',
    webPort: 'Web-Port',
    streamPort: 'Stream-Port',
    useHttps: 'HTTPS verwenden',
  },
  away: {
    host: 'Externer Host',
    hostPlaceholder: 'VPN-Adresse oder Domain',
    webPort: 'Ext. Web-Port',
    streamPort: 'Ext. Stream-Port',
    useHttps: 'HTTPS unterwegs verwenden',
  },
  awayDetail: 'Zweite Adresse für den Fernzugriff',
  awayAdvice:
    'Sidetuner nutzt die Adresse, die antwortet. Ein VPN ist der sichere Weg: Ohne VPN oder HTTPS können andere dein Passwort mitlesen.',
  test: 'Testen',
  save: 'Speichern',
  connected: 'Verbunden',
  imageVersion: 'Image-Version %{version}',
  onlyWebPortFailed: 'Nur der Web-Port ist betroffen. Der Stream-Port antwortet.',
  savedWithProblem: 'Gespeichert. %{problem}',
  saveFailedTitle: 'Der Receiver konnte nicht gespeichert werden',
  saveFailedDetail: 'Deine Eingaben sind noch da. Gib Speicher frei und versuche es noch einmal.',
  discardTitle: 'Änderungen verwerfen?',
  discardMessage: 'Sie wurden nicht gespeichert.',
  discard: 'Verwerfen',
  errors: {
    nameMissing: 'Gib einen Namen ein.',
    nameTooLong: 'Verwende höchstens %{maximum} Zeichen.',
    hostMissing: 'Gib die IP-Adresse oder den Hostnamen ein.',
    hostInvalid: 'Gib eine IP-Adresse oder einen Hostnamen ein, etwa 192.168.1.40.',
    portInvalid: 'Gib eine Zahl von 1 bis 65535 ein.',
    usernameMissing: 'Gib den Benutzernamen ein, meist root.',
    usernameInvalid: 'Ein Benutzername darf keinen Doppelpunkt enthalten.',
  },
  streamPortProblems: {
    unreachable: {
      title: 'Stream-Port nicht erreichbar',
      detail: 'Live-TV und Radio brauchen ihn. Prüfe den Stream-Port, meist 8001.',
    },
    loginMissing: {
      title: 'Stream-Port verlangt eine Anmeldung',
      detail: 'Schalte „Stream-Anmeldung verwenden“ ein.',
    },
    unauthorized: {
      title: 'Stream-Anmeldung fehlgeschlagen',
      detail: 'Benutzername oder Passwort wurde am Stream-Port abgelehnt.',
    },
    plainHttpOnly: {
      title: 'Stream-Port hat kein HTTPS',
      detail:
        'Live-TV und Radio laufen nur unverschlüsselt. Listen und Aufnahmen bleiben verschlüsselt.',
    },
    untrustedCertificate: {
      title: 'Zertifikat des Stream-Ports nicht vertrauenswürdig',
      detail: 'Installiere dort ein Zertifikat, dem dieses Gerät vertraut.',
    },
    tlsFailure: {
      title: 'HTTPS am Stream-Port fehlgeschlagen',
      detail: 'Prüfe den Stream-Port oder streame unverschlüsselt.',
    },
  },
};
