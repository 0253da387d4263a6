// What the module of a game kind, or of a win rule, has to say. tables.ts lists the modules.
import type { Draw } from '../content/draw';
import type { Panel, Play } from '../slips/slip';
import type { Game, GameFault } from './game';
import type { WinRule } from './tables';

export interface Grid {
  /** Numbers run from 1 to this. 0 where the game has no such grid. */
  highest: number;
  /** How many numbers make one row. 0 where a panel's type decides. */
  row: number;
  drawn: number;
}

export type GridName = 'numbers' | 'extraNumbers';
export type Grids = Record<GridName, Grid>;
export type PickCounts = Record<GridName, number>;
export type PanelChoices = Pick<Panel, 'kenoType' | 'stakeCents'>;

/** How a slip of one kind is filled in, priced and checked. */
export interface KindSpec {
  rule: WinRule;
  grids: Grids;
  /** What the editor offers beside the grids. A panel's type is its count of picks. */
  offers: { systems: boolean; types: readonly number[]; stakes: boolean };
  /** Sold for a fixed term, under the Game record's `annual`. */
  isAnnual: boolean;
  /** What a new panel starts with, given the one before it. */
  firstChoices: (game: Game, before: Panel | undefined) => PanelChoices;
  picksNeeded: (panel: PanelChoices, system: PickCounts | undefined) => PickCounts;
  /** One panel for one draw, before it is divided into shares. */
  panelPrice: (game: Game, panel: Panel, rows: number) => number;
  /** The least that a player can pay, without the fee. */
  lowestPrice: (game: Game) => number;
  hasValidType: (panel: Panel) => boolean;
  hasValidStake: (panel: Panel, game: Game) => boolean;
  /** Whether any offer could have sold the panel's type and stake. */
  couldBeSold: (panel: Panel) => boolean;
  /** What the Game record lacks for pricing. The app skips such a game. */
  pricingFaults: (game: Game) => GameFault[];
  /** What else the back office refuses in the Game record. */
  offerFaults: (game: Game, offer: readonly Game[]) => GameFault[];
}

export interface Lottery {
  id: string;
  name: string;
  rule: WinRule;
  /** The game whose draws carry the result. */
  drawnWith: string;
  /** The length of the number drawn, under the rule `digits`. */
  digits?: number | 'any';
}

/** What was drawn, without the draw's times and payouts. */
export type DrawnValues = Pick<
  Draw,
  'numbers' | 'extraNumbers' | 'superNumber' | 'addOnResults' | 'endings'
>;

export interface ClassCount {
  class: number;
  count: number;
}

export interface PanelHits {
  hits: number[];
  extraHits: number[];
  classes: ClassCount[];
}

export interface SlipHits {
  /** One entry per panel. A lottery that the slip number plays has a single one, without hits. */
  panels: PanelHits[];
  /** How many of the slip number's final digits matched. */
  matchedDigits: number;
}

/** What wins a class. */
export type ClassCondition =
  | { by: 'hits' | 'hitsSuper'; hits: number }
  | { by: 'hitsExtra'; hits: number; extra: number }
  | { by: 'type'; type: number; hits: number }
  | { by: 'digits'; digits: number };

/** How a lottery is drawn and won. `lengths` is what its `digitLengths` gives. */
export interface RuleSpec {
  /** Balls are matched with the panels; one number, or several endings, with the slip number. */
  result: 'balls' | 'number' | 'endings';
  /** Drawn beside the balls, and matched with the slip number's last digit. */
  hasSuperNumber: boolean;
  /** The field of a draw that holds the payout table. */
  paidFrom: 'payouts' | 'addOnPayouts';
  /** Class 1, or else the highest class. */
  bestClass: number;
  /** Whether the classes are those of the game's prize plan, which can change. */
  followsPrizePlan: boolean;
  drawnDigits: (lottery: Lottery, draw: Draw) => string[];
  /** The length that each drawn digit string must have, shortest first. */
  digitLengths: (lottery: Lottery, draw: Draw) => readonly number[];
  hasResult: (lottery: Lottery, draw: Draw) => boolean;
  hits: (lottery: Lottery, play: Play, draw: DrawnValues) => SlipHits;
  classes: (game: Game, lengths: readonly number[]) => number[];
  condition: (winClass: number, lengths: readonly number[]) => ClassCondition;
  /** For one row in one draw. */
  chance: (winClass: number, lengths: readonly number[]) => number;
  /** What the table's amount pays for a panel's stake. */
  amountAtStake: (amountCents: number, stakeCents: number | null | undefined) => number;
}
