// What the player can do with a slip in the basket.
import type { BasketItem } from '../domain/basket/basket';
import type { ItemProblem } from '../domain/basket/handover';
import { stores, useBasket } from '../stores/appStores';
import { removeBasketItem } from '../stores/basketEdits';
import { showToast } from '../stores/toastStore';
import { useI18n } from './useI18n';

export interface BasketActions {
  accept: (problems: readonly ItemProblem[]) => Promise<boolean>;
  remove: (item: BasketItem) => Promise<void>;
}

export function useBasketActions(): BasketActions {
  const { t } = useI18n();
  return {
    accept: useBasket.getState().accept,
    async remove(item) {
      const undo = await removeBasketItem(stores, item);
      if (undo === 'held') showToast({ tone: 'error', text: t('basket.notRemoved') });
      else if (undo) showToast({ tone: 'quiet', text: t('basket.removed'), undo });
    },
  };
}
