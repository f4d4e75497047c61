import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { createHushmoon } from '@/Hushmoon';
import { i18n } from '@/i18n';
import { launch } from '@/stores/launch';

import { exposeControls } from './controls';
import { browserAdapters } from './standIns';
import { followLockAndSettings } from './standIns/device';
import { changePhone, followOtherFrames, phone } from './standIns/phone';
import { Workbench } from './workbench/Workbench';

const WORKBENCH_MIN_WIDTH = 820;

const framed = window.parent !== window;

function showWorkbench(): void {
  const followLanguage = () => void i18n.changeLanguage(phone.getState().language);
  followLanguage();
  phone.subscribe((now, before) => now.language !== before.language && followLanguage());
  Object.defineProperty(window, 'hushmoon', { get: () => window.frames[0]?.hushmoon });
  registerRootComponent(Workbench);
}

function showApp(): void {
  // Without the workbench there is no Lock Screen to unlock.
  if (!framed) changePhone({ locked: false });
  followLockAndSettings();
  const launched = launch(browserAdapters);
  exposeControls(launched);
  registerRootComponent(createHushmoon(launched));
}

followOtherFrames();
if (framed || window.innerWidth < WORKBENCH_MIN_WIDTH) showApp();
else showWorkbench();
