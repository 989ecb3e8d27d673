import type { receiverErrors as english } from '../en/receiver-errors';

export const receiverErrors: typeof english = {
  cancelled: { title: 'Anfrage abgebrochen', detail: 'Versuche es noch einmal.' },
  timeout: {
    title: 'Receiver nicht erreichbar',
    detail:
      'Er hat nicht innerhalb von 10 Sekunden geantwortet. Prüfe, ob er eingeschaltet und in diesem Netzwerk ist.',
  },
  unreachable: {
    title: 'Receiver nicht erreichbar',
    detail:
      'Prüfe Host und Web-Port. Der Receiver muss an sein, und Sidetuner braucht Zugriff auf das lokale Netzwerk.',
  },
  otherDevice: {
    title: 'Receiver nicht erreichbar',
    detail:
      'Unter seiner Adresse antwortet ein anderes Gerät, daher wurde dein Passwort nicht gesendet. Prüfe den Host oder trage eine Adresse für unterwegs ein.',
  },
  slowResponse: {
    title: 'Verbindung zu langsam',
    detail:
      'Die Antwort des Receivers kam nicht rechtzeitig vollständig an. Geh näher an dein WLAN und versuche es noch einmal.',
  },
  untrustedCertificate: {
    title: 'Zertifikat nicht vertrauenswürdig',
    detail:
      'Dieses Gerät vertraut dem HTTPS-Zertifikat des Receivers nicht. Installiere dort ein vertrauenswürdiges oder nutze zu Hause HTTP.',
  },
  tlsFailure: {
    title: 'Kein HTTPS auf diesem Port',
    detail: 'Gib den HTTPS-Port des Receivers ein (meist 443) oder schalte HTTPS aus.',
  },
  unauthorized: {
    title: 'Prüfe dein Passwort',
    detail: 'Benutzername oder Passwort wurde abgelehnt.',
  },
  forbidden: {
    title: 'Netzwerk nicht zugelassen',
    detail:
      'Schalte in den Webinterface-Einstellungen des Receivers die Anmeldung (HTTP-Authentifizierung) oder den VPN-Zugriff ein.',
  },
  sessionRejected: {
    title: 'Sitzung nicht akzeptiert',
    detail:
      'Der Receiver lehnt seine eigene Sitzung ab. Starte sein Webinterface neu und versuche es noch einmal.',
  },
  redirect: {
    title: 'Zu einer anderen Adresse umgeleitet',
    detail:
      'Sidetuner folgt keinen Umleitungen. Gib die endgültige Adresse und HTTPS-Einstellung ein oder melde dich zuerst in diesem WLAN an.',
  },
  httpStatus: {
    title: 'Receiver-Fehler %{status}',
    detail: 'Versuche es noch einmal. Passiert es wieder, starte den Receiver neu.',
  },
  truncated: {
    title: 'Antwort abgebrochen',
    detail: 'Die Verbindung endete, bevor der Receiver fertig war. Versuche es noch einmal.',
  },
  invalidResponse: {
    title: 'Unerwartete Antwort',
    detail:
      'Statt der Daten des Receivers kam eine Webseite oder etwas anderes zurück. Prüfe Host und Web-Port oder melde dich zuerst in diesem WLAN an.',
  },
  tooLarge: {
    title: 'Liste zu groß',
    detail:
      'Der Receiver hat mehr gesendet, als Sidetuner laden kann. Teile das Bouquet oder den Ordner auf.',
  },
  refused: { title: 'Der Receiver hat abgelehnt', detail: 'Er hat keinen Grund genannt.' },
  fileMissing: {
    title: 'Aufnahme nicht gefunden',
    detail: 'Sie wurde auf dem Receiver verschoben oder gelöscht. Aktualisiere die Liste.',
  },
  unknown: {
    title: 'Etwas ist schiefgelaufen',
    detail: 'Versuche es noch einmal. Details stehen im Diagnoseprotokoll in den Einstellungen.',
  },
};
