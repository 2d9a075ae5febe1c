import { RevealScreen } from './RevealScreen.js';

export const albumTabScreens = {};

export const albumRootScreens = { Reveal: RevealScreen };
