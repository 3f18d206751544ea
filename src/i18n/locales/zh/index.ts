import auth from './auth.json';
import common from './common.json';
import computers from './computers.json';
import directories from './directories.json';
import grid from './grid.json';
import refusals from './refusals.json';
import settings from './settings.json';
import tabs from './tabs.json';
import terminal from './terminal.json';

export const zh = {
  auth,
  common,
  computers,
  directories,
  grid,
  refusals,
  settings,
  tabs,
  terminal,
};
