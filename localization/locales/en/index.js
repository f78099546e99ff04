import account from './account.json';
import auth from './auth.json';
import common from './common.json';
import face from './face.json';
import floor from './floor.json';
import importTexts from './import.json';
import kiosk from './kiosk.json';
import performanceTexts from './performance.json';
import records from './records.json';
import setup from './setup.json';
import signals from './signals.json';

export const enResources = {
  account,
  auth,
  common,
  face,
  floor,
  import: importTexts,
  kiosk,
  performance: performanceTexts,
  records,
  setup,
  signals,
};
