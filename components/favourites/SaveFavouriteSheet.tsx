// Asks for a name, and saves a slip as a favourite.
import type { ReactElement } from 'react';

import { cleanName } from '../../domain/slips/favourite';
import type { Slip } from '../../domain/slips/slip';
import { useI18n } from '../../hooks/useI18n';
import { useGame } from '../../hooks/useOffer';
import { newId } from '../../services/randomness';
import { useFavourites } from '../../stores/appStores';
import { showToast } from '../../stores/toastStore';
import { Sheet } from '../common/Sheet';
import { FavouriteNameForm } from './FavouriteNameForm';

export interface SaveFavouriteSheetProps {
  slip: Slip;
  /** What the field starts with, in place of the game's name. */
  name?: string;
  onSaved?: () => void;
  onClose: () => void;
}

export function SaveFavouriteSheet({
  slip,
  name: firstName,
  onSaved,
  onClose,
}: SaveFavouriteSheetProps): ReactElement {
  const { t } = useI18n();
  const game = useGame(slip.gameId);

  async function save(name: string): Promise<boolean> {
    const saved = await useFavourites.getState().save(name, { ...slip, id: newId() });
    if (!saved) return false;
    onSaved?.();
    showToast({ tone: 'good', text: t('favourites.saved', { name: cleanName(name) }) });
    return true;
  }

  return (
    <Sheet holdsInput title={t('editor.saveFavourite')} onClose={onClose}>
      <FavouriteNameForm name={firstName ?? game?.name} onSave={save} onSaved={onClose} />
    </Sheet>
  );
}
