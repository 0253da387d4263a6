// The sheet with everything that can be done to one favourite.
import { useState, type ReactElement } from 'react';

import { useStack } from '../../hooks/routes';
import { useI18n } from '../../hooks/useI18n';
import { useFavourites } from '../../stores/appStores';
import { showToast } from '../../stores/toastStore';
import { AppButton } from '../common/buttons';
import { Row } from '../common/layout';
import { Sheet } from '../common/Sheet';
import { FavouriteNameForm } from './FavouriteNameForm';

export function FavouriteMenu({
  id,
  onClose,
}: {
  id: string;
  onClose: () => void;
}): ReactElement | null {
  const { t } = useI18n();
  const stack = useStack();
  const { records, more, rename, duplicate, move, remove } = useFavourites();
  const [renaming, setRenaming] = useState(false);
  const place = records.findIndex((favourite) => favourite.id === id);
  if (place < 0) return null;
  const favourite = records[place];
  const { name, slip } = favourite;

  const closing = (act: () => unknown) => (): unknown => {
    onClose();
    return act();
  };

  async function removeWithToast(): Promise<void> {
    const undo = await remove(id);
    if (undo) showToast({ tone: 'quiet', text: t('favourites.deleted', { name }), undo });
  }

  return (
    <Sheet title={renaming ? t('favourites.rename') : name} holdsInput={renaming} onClose={onClose}>
      {renaming ? (
        <FavouriteNameForm name={name} onSave={(typed) => rename(id, typed)} onSaved={onClose} />
      ) : (
        <>
          <AppButton
            icon="create-outline"
            label={t('common.edit')}
            onPress={closing(() => stack.navigate('Editor', { gameId: slip.gameId, favourite }))}
            testID="favourite-edit"
          />
          <AppButton
            icon="text-outline"
            label={t('favourites.rename')}
            onPress={() => setRenaming(true)}
            testID="favourite-rename"
          />
          <AppButton
            icon="copy-outline"
            label={t('favourites.duplicate')}
            onPress={closing(() => duplicate(id, t('favourites.copy')))}
            testID="favourite-duplicate"
          />
          <Row wrap>
            <AppButton
              grow
              icon="arrow-up"
              label={t('favourites.moveUp')}
              disabled={place === 0}
              onPress={closing(() => move(id, place - 1))}
              testID="favourite-up"
            />
            <AppButton
              grow
              icon="arrow-down"
              label={t('favourites.moveDown')}
              disabled={place === records.length - 1 && !more}
              onPress={closing(() => move(id, place + 1))}
              testID="favourite-down"
            />
          </Row>
          <AppButton
            kind="danger"
            icon="trash-outline"
            label={t('common.delete')}
            onPress={closing(removeWithToast)}
            testID="favourite-delete"
          />
        </>
      )}
    </Sheet>
  );
}
