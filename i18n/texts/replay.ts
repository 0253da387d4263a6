// Texts of the slip card, and of playing a slip again.
export const en = {
  replay: {
    again: 'Play again',
    keep: 'Save slip',
    allPanels: 'Show all {{count}} panels',
    fewerPanels: 'Show fewer',
    mend: 'Adjust slip',
  },
  obstacle: {
    system: 'System {{id}} is no longer on offer.',
    addOn: '{{name}} is no longer on offer with this game.',
    addOnNeeds: '{{name}} can now be played only with {{other}}.',
    drawDay: 'The draw day “{{day}}” is no longer on offer.',
    stake: 'A stake of {{price}} is no longer on offer.',
    share: '“{{share}}” is no longer on offer.',
    panelLimit: 'The limit for panels is {{most}}. This slip has {{count}}.',
    weekLimit: 'A slip may run for {{most}} weeks at most. This one runs for {{count}}.',
    costLimit: 'A slip may cost {{most}} at most. This one would cost {{price}}.',
  },
};

export const de: typeof en = {
  replay: {
    again: 'Erneut spielen',
    keep: 'Merken',
    allPanels: 'Alle {{count}} Tippfelder anzeigen',
    fewerPanels: 'Weniger anzeigen',
    mend: 'Spielschein anpassen',
  },
  obstacle: {
    system: 'System {{id}} wird nicht mehr angeboten.',
    addOn: '{{name}} wird zu diesem Spiel nicht mehr angeboten.',
    addOnNeeds: '{{name}} ist nur noch zusammen mit {{other}} spielbar.',
    drawDay: 'Der Ziehungstag „{{day}}“ wird nicht mehr angeboten.',
    stake: 'Ein Einsatz von {{price}} wird nicht mehr angeboten.',
    share: '„{{share}}“ wird nicht mehr angeboten.',
    panelLimit: 'Die Höchstzahl an Tippfeldern ist {{most}}. Dieser Spielschein hat {{count}}.',
    weekLimit: 'Ein Spielschein darf höchstens {{most}} Wochen laufen. Dieser läuft {{count}}.',
    costLimit: 'Ein Spielschein darf höchstens {{most}} kosten. Dieser würde {{price}} kosten.',
  },
};
