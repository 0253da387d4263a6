// Texts of the page that explains a game.
export const en = {
  howToPlay: {
    title: 'How it works',
    playing: 'How to play',
    pick: 'In each panel, pick {{count}} numbers from 1 to {{highest}}.',
    pickExtra: 'Add {{count}} Euro numbers from 1 to {{highest}}.',
    pickByType:
      'In each panel, pick {{least}} to {{most}} numbers from 1 to {{highest}}. {{drawn}} are drawn.',
    panels: 'A slip has up to {{count}} panels. A quick tip picks numbers at random.',
    ticketNumber:
      'You pick no numbers. Your ticket number of seven digits plays, and you can choose it.',
    weeks: 'A slip runs for 1 to {{count}} weeks.',
    annual: 'The ticket plays {{count}} draws of {{game}} in a row.',
    system: 'System',
    systemText:
      'You pick more numbers in a panel, and every combination of them plays as a row of its own. Each row costs the full price and can win.',
    systemExample: 'System {{id}} makes {{rows}} rows, for {{price}} a draw.',
    type: 'Keno type',
    typeText:
      'The type is how many numbers you pick in a panel. Each panel has its own type and stake. The prize depends on the type, the hits and the stake.',
    superNumberText:
      'One digit from 0 to 9 is drawn beside the numbers. It counts if it equals the last digit of your ticket number.',
    superNumberOwn: 'With ticket number {{number}}, yours is {{digit}}.',
    digits: 'Final digits',
    digitsText:
      'Digits are drawn for each class. You win if your ticket number ends in exactly those digits. Every class that matches pays.',
    digitsOwn:
      'Your number {{number}} wins with 1 digit if {{one}} is drawn, and with 3 digits if {{three}} is drawn.',
    digitsExample:
      'The number {{number}}, say, wins with 1 digit if {{one}} is drawn, and with 3 digits if {{three}} is drawn.',
    ownDigits: 'yours: {{digits}}',
    addOnsText: 'Add-ons play the final digits of your ticket number, read from the right.',
    costs: 'Costs',
    stakes: 'Stake per panel and draw',
    perPanel: 'Per panel and draw',
    perDraw: 'Per draw',
    addOnPer: { draw: '{{price}} a draw', week: '{{price}} a week' },
    fee: 'Fee per slip',
    limit: 'Highest cost of a slip',
    schedule: 'Draws and deadlines',
    daily: 'Daily',
    slot: 'Draw at {{draw}}, entry closes at {{closing}}',
    slotEarlier: 'Draw at {{draw}}, entry closes on {{day}} at {{closing}}',
    scheduleNote: 'In German time. Single draws can be moved.',
    classes: 'Classes and odds',
    oddsNote: 'The odds are for one row in one draw.',
    poolNote: 'The amounts depend on the stakes and on the number of winners.',
    annuity: 'The annuity',
    results: 'Results and payouts',
  },
};

export const de: typeof en = {
  howToPlay: {
    title: 'So geht’s',
    playing: 'So spielen Sie',
    pick: 'Wählen Sie je Tippfeld {{count}} Zahlen von 1 bis {{highest}}.',
    pickExtra: 'Dazu kommen {{count}} Eurozahlen von 1 bis {{highest}}.',
    pickByType:
      'Wählen Sie je Tippfeld {{least}} bis {{most}} Zahlen von 1 bis {{highest}}. Gezogen werden {{drawn}}.',
    panels:
      'Ein Spielschein hat bis zu {{count}} Tippfelder. Ein Quicktipp wählt die Zahlen zufällig.',
    ticketNumber:
      'Sie kreuzen keine Zahlen an. Es spielt Ihre siebenstellige Losnummer, die Sie selbst wählen können.',
    weeks: 'Ein Spielschein läuft 1 bis {{count}} Wochen.',
    annual: 'Das Los nimmt an {{count}} Ziehungen in Folge teil ({{game}}).',
    system: 'System',
    systemText:
      'Sie wählen in einem Tippfeld mehr Zahlen, und jede Kombination daraus spielt als eigene Reihe. Jede Reihe kostet den vollen Preis und kann gewinnen.',
    systemExample: 'System {{id}} ergibt {{rows}} Reihen für {{price}} je Ziehung.',
    type: 'KENO-Typ',
    typeText:
      'Der Typ ist die Anzahl der Zahlen in einem Tippfeld. Jedes Tippfeld hat seinen eigenen Typ und Einsatz. Der Gewinn richtet sich nach Typ, Treffern und Einsatz.',
    superNumberText:
      'Neben den Zahlen wird eine Ziffer von 0 bis 9 gezogen. Sie zählt, wenn sie der letzten Ziffer Ihrer Losnummer gleicht.',
    superNumberOwn: 'Bei der Losnummer {{number}} ist das die {{digit}}.',
    digits: 'Endziffern',
    digitsText:
      'Für jede Gewinnklasse werden Ziffern gezogen. Sie gewinnen, wenn Ihre Losnummer auf genau diese Ziffern endet. Jede passende Klasse zählt.',
    digitsOwn:
      'Ihre Losnummer {{number}} gewinnt mit 1 Endziffer, wenn die {{one}} gezogen wird, und mit 3 Endziffern bei {{three}}.',
    digitsExample:
      'Die Losnummer {{number}} etwa gewinnt mit 1 Endziffer, wenn die {{one}} gezogen wird, und mit 3 Endziffern bei {{three}}.',
    ownDigits: 'bei Ihnen: {{digits}}',
    addOnsText: 'Zusatzlotterien spielen mit den Endziffern Ihrer Losnummer, von rechts gelesen.',
    costs: 'Kosten',
    stakes: 'Einsatz je Tippfeld und Ziehung',
    perPanel: 'Je Tippfeld und Ziehung',
    perDraw: 'Je Ziehung',
    addOnPer: { draw: '{{price}} je Ziehung', week: '{{price}} je Woche' },
    fee: 'Gebühr je Spielschein',
    limit: 'Höchstbetrag je Spielschein',
    schedule: 'Ziehung und Annahmeschluss',
    daily: 'Täglich',
    slot: 'Ziehung um {{draw}} Uhr, Annahmeschluss um {{closing}} Uhr',
    slotEarlier: 'Ziehung um {{draw}} Uhr, Annahmeschluss am {{day}} um {{closing}} Uhr',
    scheduleNote: 'Es gilt die deutsche Zeit. Einzelne Ziehungen können verlegt werden.',
    classes: 'Gewinnklassen und Chancen',
    oddsNote: 'Die Chancen gelten für eine Reihe in einer Ziehung.',
    poolNote: 'Die Beträge hängen von den Einsätzen und der Zahl der Gewinner ab.',
    annuity: 'Die Rente',
    results: 'Ergebnisse und Quoten',
  },
};
