// Texts of the favourites.
export const en = {
  favourites: {
    title: 'Favourites',
    empty: 'No favourites yet',
    emptyText: 'Tap the star on a slip: in the editor, in the basket or on a receipt.',
    name: 'Name',
    nameError: { empty: 'Enter a name', tooLong: 'Use 40 characters at most' },
    saved: 'Saved as “{{name}}”',
    deleted: '“{{name}}” deleted',
    rename: 'Rename',
    duplicate: 'Duplicate',
    copy: 'copy',
    sort: 'Sort',
    sorted: 'Done',
    sortHint: 'Drag a favourite by its grip, or use “Move up” and “Move down” in its menu.',
    moveUp: 'Move up',
    moveDown: 'Move down',
    more: 'More',
    wasPrice: 'Cost {{price}} when saved',
  },
};

export const de: typeof en = {
  favourites: {
    title: 'Favoriten',
    empty: 'Noch keine Favoriten',
    emptyText:
      'Tippen Sie bei einem Spielschein auf „Merken“: beim Ausfüllen, im Warenkorb oder bei einer Quittung.',
    name: 'Name',
    nameError: {
      empty: 'Geben Sie einen Namen ein',
      tooLong: 'Verwenden Sie höchstens 40 Zeichen',
    },
    saved: 'Als „{{name}}“ gespeichert',
    deleted: '„{{name}}“ gelöscht',
    rename: 'Umbenennen',
    duplicate: 'Duplizieren',
    copy: 'Kopie',
    sort: 'Sortieren',
    sorted: 'Fertig',
    sortHint:
      'Ziehen Sie einen Favoriten am Griff, oder nutzen Sie in seinem Menü „Nach oben“ und „Nach unten“.',
    moveUp: 'Nach oben',
    moveDown: 'Nach unten',
    more: 'Mehr',
    wasPrice: 'Kostete beim Speichern {{price}}',
  },
};
