// What the player can do in the basket.
import type { ItemProblem } from '../domain/handover';
import { useBasket, useContent, useHandover } from '../stores/appStores';
import { showToast } from '../stores/toastStore';
import { useWording } from './useWording';

export interface BasketActions {
  handOver: () => Promise<void>;
  accept: (problems: readonly ItemProblem[]) => Promise<void>;
  remove: (id: string) => Promise<void>;
}

export function useBasketActions(): BasketActions {
  const { t, language } = useWording();
  return {
    async handOver() {
      await useHandover.getState().handOver(language);
      // A refusal means that the cached offer is behind.
      if (useHandover.getState().problems.length > 0) void useContent.getState().refreshAll();
    },
    accept: useHandover.getState().accept,
    async remove(id) {
      const undo = await useBasket.getState().remove(id);
      if (undo) showToast({ tone: 'quiet', text: t('basket.removed'), undo });
    },
  };
}
