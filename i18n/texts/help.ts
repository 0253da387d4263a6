// Texts of the age gate and of responsible play.
export const en = {
  gate: {
    title: 'Are you 18 or older?',
    text: 'This app is for adults who live in {{state}}.',
    helpLine: 'Free advice: {{number}}',
    yes: 'Yes',
    no: 'No',
    declinedTitle: 'Help and advice',
    declined: 'Taking part is not allowed under the age of 18.',
  },
  help: {
    title: 'Responsible play',
    warning:
      'Gambling can be addictive. Only stake money that you can do without, and never try to win back losses.',
    counselling: 'Counselling',
    counsellingText: 'The national help line of the BIÖG is free and anonymous, for relatives too.',
    call: 'Call {{number}}',
    cannotOpen: 'This device cannot open it. Please use {{address}} yourself.',
    exclusion: 'Exclusion',
    exclusionText:
      'You can have yourself excluded at any lottery outlet. Relatives can request an exclusion there too. It blocks play nationwide.',
  },
};

export const de: typeof en = {
  gate: {
    title: 'Sind Sie mindestens 18\u00a0Jahre alt?',
    text: 'Diese App ist für Erwachsene mit Wohnsitz in {{state}}.',
    helpLine: 'Beratung: {{number}}',
    yes: 'Ja',
    no: 'Nein',
    declinedTitle: 'Hilfe und Beratung',
    declined: 'Unter 18 Jahren ist die Spielteilnahme nicht erlaubt.',
  },
  help: {
    title: 'Spielerschutz',
    warning:
      'Glücksspiel kann süchtig machen. Setzen Sie nur Geld ein, das Sie entbehren können, und versuchen Sie nie, Verluste zurückzugewinnen.',
    counselling: 'Beratung',
    counsellingText:
      'Die bundesweite Telefonberatung des BIÖG ist kostenlos und anonym, auch für Angehörige.',
    call: '{{number}} anrufen',
    cannotOpen: 'Dieses Gerät kann das nicht öffnen. Bitte geben Sie {{address}} selbst ein.',
    exclusion: 'Spielersperre',
    exclusionText:
      'In jeder Annahmestelle können Sie sich sperren lassen. Angehörige können dort eine Fremdsperre beantragen. Die Sperre gilt bundesweit.',
  },
};
