// Says in words why the offer no longer allows a slip.
import type { Game } from '../domain/games/game';
import { obstaclesOf, type Obstacle } from '../domain/slips/obstacles';
import type { Play } from '../domain/slips/slip';
import type { I18n } from './i18n';
import { shareName } from './phrases';

function phraseOf(i18n: I18n, obstacle: Obstacle, addOnName: (id: string) => string): string {
  const { t, format } = i18n;
  switch (obstacle.kind) {
    case 'system':
      return t('obstacle.system', { id: obstacle.id });
    case 'addOn':
      return t('obstacle.addOn', { name: addOnName(obstacle.id) });
    case 'addOnNeeds': {
      const [name, other] = [obstacle.id, obstacle.requires].map(addOnName);
      return t('obstacle.addOnNeeds', { name, other });
    }
    case 'drawDay':
      return t('obstacle.drawDay', { day: t(`weekday.${obstacle.day}`) });
    case 'stake':
      return t('obstacle.stake', { price: format.prize(obstacle.stakeCents) });
    case 'share':
      return t('obstacle.share', { share: shareName(i18n, obstacle.share) });
    case 'panelLimit':
    case 'weekLimit':
      return t(`obstacle.${obstacle.kind}`, { most: obstacle.most, count: obstacle.count });
    case 'costLimit': {
      const [most, price] = [obstacle.mostCents, obstacle.costCents].map(format.money);
      return t('obstacle.costLimit', { most, price });
    }
    case 'other':
      return t(`problem.${obstacle.problem}`);
  }
}

/** One line for each obstacle. An add-on that has left its game is named from the others. */
export function obstacleText(
  i18n: I18n,
  play: Play,
  game: Game | undefined,
  games: readonly Game[]
): string {
  if (!game) return i18n.t('problem.unknownGame');
  const addOnName = (id: string): string =>
    [game, ...games].find(({ addOnTerms }) => addOnTerms[id])?.addOnTerms[id].name ?? id;
  const phrases = obstaclesOf(play, game).map((each) => phraseOf(i18n, each, addOnName));
  return [...new Set(phrases)].join('\n');
}
