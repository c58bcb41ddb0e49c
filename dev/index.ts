import { registerRootComponent } from 'expo';

import { DevelopmentApp } from './development-app';

registerRootComponent(DevelopmentApp);
