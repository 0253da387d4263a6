// Texts of the favourites.
export const en = {
  favourites: {
    title: 'Favourites',
    empty: 'No favourites yet',
    emptyText: 'Save a slip with the star in the editor.',
    name: 'Name',
    nameError: { empty: 'Enter a name', tooLong: 'Use 40 characters at most' },
    saved: 'Saved as “{{name}}”',
    deleted: '“{{name}}” deleted',
    rename: 'Rename',
    duplicate: 'Duplicate',
    copySuffix: ' (copy)',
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
    emptyText: 'Tippen Sie beim Ausfüllen eines Spielscheins auf den Stern.',
    name: 'Name',
    nameError: {
      empty: 'Geben Sie einen Namen ein',
      tooLong: 'Verwenden Sie höchstens 40 Zeichen',
    },
    saved: 'Als „{{name}}“ gespeichert',
    deleted: '„{{name}}“ gelöscht',
    rename: 'Umbenennen',
    duplicate: 'Duplizieren',
    copySuffix: ' (Kopie)',
    moveUp: 'Nach oben',
    moveDown: 'Nach unten',
    more: 'Mehr',
    wasPrice: 'Kostete beim Speichern {{price}}',
  },
};
