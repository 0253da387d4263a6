// Texts of the settings and reminders.
export const en = {
  reminders: {
    title: 'Reminders',
    text: 'A notice on this phone before entry closes.',
    lead: 'Lead time for {{game}}',
    minutes: '{{count}} min',
    alsoAnnual: 'Also for the annual ticket',
    notification: 'Entry closes at {{time}}.',
    lastNotification: 'Entry closes at {{time}}. Open the app to keep getting reminders.',
    endSwitch: 'Remind me before the end',
    endOn: 'Once, on {{date}}. The switch applies to every saved annual ticket.',
    endNote: 'Once, a few days before a saved ticket ends',
    endNotification: 'Your ticket’s last draw: {{date}}. It does not renew.',
    noDraws: 'No reminder until the next draws are loaded',
    denied: 'Notifications are switched off for reminders. Allow them in the settings.',
    unsupported: 'Reminders need the phone app.',
    failed: 'The reminders could not be scheduled.',
    exact:
      'Android can deliver reminders up to an hour late unless “Alarms & reminders” is allowed.',
  },
  settings: {
    title: 'Settings',
    language: 'Language',
    camera: 'Camera',
    cameraStatus: { granted: 'Allowed', denied: 'Not allowed', undetermined: 'Not asked yet' },
    deleteData: 'Delete local data',
    deleteTitle: 'Delete all local data?',
    deleteText:
      'Your basket, favourites, checks, reminders and settings are removed from this phone. Your account and entered slips stay as they are.',
    deleteHandover:
      'A handover is still open. If you delete now, only your account will show whether its slips were entered.',
    deleteFailed: 'Not everything could be deleted. Please try again.',
  },
};

export const de: typeof en = {
  reminders: {
    title: 'Erinnerungen',
    text: 'Ein Hinweis auf diesem Gerät vor dem Annahmeschluss.',
    lead: 'Vorlauf für {{game}}',
    minutes: '{{count}} Min.',
    alsoAnnual: 'Gilt auch für das Jahreslos',
    notification: 'Annahmeschluss ist um {{time}}.',
    lastNotification:
      'Annahmeschluss ist um {{time}}. Öffnen Sie die App, um weiter erinnert zu werden.',
    endSwitch: 'Vor dem Ende erinnern',
    endOn: 'Einmal, am {{date}}. Der Schalter gilt für alle gespeicherten Jahreslose.',
    endNote: 'Einmal, wenige Tage bevor ein gespeichertes Los endet',
    endNotification: 'Letzte Ziehung Ihres Loses: {{date}}. Es verlängert sich nicht.',
    noDraws: 'Keine Erinnerung, bis die nächsten Ziehungen geladen sind',
    denied:
      'Mitteilungen sind für Erinnerungen ausgeschaltet. Erlauben Sie sie in den Einstellungen.',
    unsupported: 'Erinnerungen gibt es nur in der App auf dem Handy.',
    failed: 'Die Erinnerungen konnten nicht eingerichtet werden.',
    exact:
      'Android kann Erinnerungen bis zu eine Stunde zu spät zustellen, wenn „Wecker und Erinnerungen“ nicht erlaubt ist.',
  },
  settings: {
    title: 'Einstellungen',
    language: 'Sprache',
    camera: 'Kamera',
    cameraStatus: {
      granted: 'Erlaubt',
      denied: 'Nicht erlaubt',
      undetermined: 'Noch nicht angefragt',
    },
    deleteData: 'Lokale Daten löschen',
    deleteTitle: 'Alle lokalen Daten löschen?',
    deleteText:
      'Warenkorb, Favoriten, Prüfungen, Erinnerungen und Einstellungen werden von diesem Gerät entfernt. Ihr Konto und abgegebene Spielscheine bleiben unverändert.',
    deleteHandover:
      'Eine Übergabe ist noch offen. Wenn Sie jetzt löschen, sehen Sie nur noch in Ihrem Konto, ob die Spielscheine abgegeben wurden.',
    deleteFailed: 'Es konnte nicht alles gelöscht werden. Bitte versuchen Sie es erneut.',
  },
};
