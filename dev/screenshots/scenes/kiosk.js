import { checkInScenes } from '../kiosk/checkInScenes.js';
import { conditionScenes } from '../kiosk/conditionScenes.js';
import { workScenes } from '../kiosk/workScenes.js';

export const scenes = { ...checkInScenes, ...workScenes, ...conditionScenes };
