// Every text, by language. The shape of the English ones is the type of the others.
import * as about from './about';
import * as annual from './annual';
import * as basket from './basket';
import * as check from './check';
import * as common from './common';
import * as editor from './editor';
import * as favourites from './favourites';
import * as help from './help';
import * as home from './home';
import * as howToPlay from './howToPlay';
import * as replay from './replay';
import * as results from './results';
import * as settings from './settings';

export const en = {
  ...about.en,
  ...annual.en,
  ...basket.en,
  ...check.en,
  ...common.en,
  ...editor.en,
  ...favourites.en,
  ...help.en,
  ...home.en,
  ...howToPlay.en,
  ...replay.en,
  ...results.en,
  ...settings.en,
};

export const de: typeof en = {
  ...about.de,
  ...annual.de,
  ...basket.de,
  ...check.de,
  ...common.de,
  ...editor.de,
  ...favourites.de,
  ...help.de,
  ...home.de,
  ...howToPlay.de,
  ...replay.de,
  ...results.de,
  ...settings.de,
};
