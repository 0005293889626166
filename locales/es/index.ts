import auth from './auth.json';
import beliefs from './beliefs.json';
import chest from './chest.json';
import common from './common.json';
import compass from './compass.json';
import courses from './courses.json';
import downloads from './downloads.json';
import firstAid from './firstAid.json';
import genogram from './genogram.json';
import help from './help.json';
import home from './home.json';
import journal from './journal.json';
import library from './library.json';
import map from './map.json';
import player from './player.json';
import premium from './premium.json';
import settings from './settings.json';
import sync from './sync.json';

export const es = {
  auth,
  beliefs,
  chest,
  common,
  compass,
  courses,
  downloads,
  firstAid,
  genogram,
  help,
  home,
  journal,
  library,
  map,
  player,
  premium,
  settings,
  sync
};
