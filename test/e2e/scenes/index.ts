import { LOG_SCENES } from './logScenes';
import { PRO_SCENES } from './proScenes';
import { SETTINGS_SCENES } from './settingsScenes';

export const SCENES = [...LOG_SCENES, ...PRO_SCENES, ...SETTINGS_SCENES];

export const COLOR_SCHEMES = ['light', 'dark'] as const;
