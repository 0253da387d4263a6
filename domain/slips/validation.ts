// Whether a slip may be entered, and if not, why.
import { hasDuplicates } from '../common/counting';
import type { Game } from '../games/game';
import { GRID_NAMES, hasGrid, picksNeeded, type GridName } from '../games/grids';
import { KINDS } from '../games/tables';
import { priceSlip } from './cost';
import { isSlipNumber, MAX_WEEKS, type Panel, type Play } from './slip';

export const SLIP_PROBLEMS = [
  'panelCount',
  'numberCount',
  'extraCount',
  'numberRange',
  'duplicateNumber',
  'kenoType',
  'stake',
  'system',
  'drawDays',
  'addOn',
  'weeks',
  'slipNumber',
  'costLimit',
  'share',
  'firstDraw',
] as const;
export type SlipProblem = (typeof SLIP_PROBLEMS)[number];

export interface SlipFault {
  problem: SlipProblem;
  /** The position of the panel at fault. */
  panel?: number;
}

const COUNT_PROBLEM: Record<GridName, SlipProblem> = {
  numbers: 'numberCount',
  extraNumbers: 'extraCount',
};

function gridProblem(
  picks: number[],
  grid: GridName,
  game: Game,
  needed: number
): SlipProblem | undefined {
  const { highest } = KINDS[game.kind].grids[grid];
  if (picks.length !== needed) return COUNT_PROBLEM[grid];
  if (picks.some((number) => number < 1 || number > highest)) return 'numberRange';
  return hasDuplicates(picks) ? 'duplicateNumber' : undefined;
}

/** Runs for every panel in the basket, so it builds no lists that it does not return. */
function panelProblems(panel: Panel, game: Game, system: Play['system']): SlipProblem[] {
  const { hasValidType, hasValidStake } = KINDS[game.kind];
  if (!hasValidType(panel)) return ['kenoType'];
  const needed = picksNeeded(game, system, panel);
  const problems: SlipProblem[] = [];
  for (const grid of GRID_NAMES) {
    const problem = gridProblem(panel[grid], grid, game, needed[grid]);
    if (problem) problems.push(problem);
  }
  if (!hasValidStake(panel, game)) problems.push('stake');
  return problems;
}

function isSelectionOf(chosen: readonly string[], offered: readonly string[]): boolean {
  return !hasDuplicates(chosen) && chosen.every((value) => offered.includes(value));
}

function addOnsAreValid({ addOns }: Play, game: Game): boolean {
  if (!isSelectionOf(addOns, game.addOns)) return false;
  return addOns.every((id) => addOns.includes(game.addOnTerms[id].requires ?? id));
}

export function exceedsLimit(costCents: number, { maxCostCents }: Game): boolean {
  return costCents > (maxCostCents ?? Infinity);
}

/**
 * Every fault of the slip. `startDates` are those open to an annual ticket; without any, as on a
 * long-outdated cache, its first draw is left for the backend to judge.
 */
export function slipFaults(
  play: Play,
  game: Game,
  startDates: readonly string[] = []
): SlipFault[] {
  const { panels, system, drawDays, weeks, annual } = play;
  const maxPanels = hasGrid(game.kind) ? game.maxPanels : 1;
  const start = annual?.firstDrawDate;
  const valid = {
    panelCount: panels.length >= 1 && panels.length <= maxPanels,
    system: system == null || game.systems.some(({ id }) => id === system),
    drawDays: drawDays.length > 0 && isSelectionOf(drawDays, game.drawDays),
    weeks: weeks >= 1 && weeks <= (game.annual ? 1 : MAX_WEEKS),
    addOn: addOnsAreValid(play, game),
    slipNumber: isSlipNumber(play.slipNumber),
    share: game.annual ? game.annual.shares.includes(annual?.share ?? 0) : annual == null,
    firstDraw: !start || startDates.length === 0 || startDates.includes(start),
  };
  const faults: SlipFault[] = [];
  if (valid.system && valid.panelCount) {
    panels.forEach((panel, position) => {
      for (const problem of panelProblems(panel, game, system)) {
        faults.push({ problem, panel: position });
      }
    });
  }
  for (const [problem, holds] of Object.entries(valid)) {
    if (!holds) faults.push({ problem: problem as SlipProblem });
  }
  if (faults.length === 0 && exceedsLimit(priceSlip(play, game).totalCents, game)) {
    faults.push({ problem: 'costLimit' });
  }
  return faults;
}
