import { registerRootComponent } from 'expo';
import { createApp } from './screens/App';

registerRootComponent(createApp());
