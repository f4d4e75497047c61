import { registerRootComponent } from 'expo';

import { createHushmoon } from './Hushmoon';
import { createPhoneAdapters } from './platform';
import { launch } from './stores/launch';
import { registerScoreWidgets } from './widgets/homeScreen';

registerRootComponent(createHushmoon(launch(createPhoneAdapters())));
registerScoreWidgets();
