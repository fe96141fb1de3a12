import { registerRootComponent } from 'expo';
import { App } from './shell/App.tsx';

registerRootComponent(App);
