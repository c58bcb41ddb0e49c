import './browser/preview.css';

import { registerRootComponent } from 'expo';

import { DevelopmentApp } from './development-app';

registerRootComponent(DevelopmentApp);
