import { registerRootComponent } from 'expo';
import { createApp } from '@/app/createApp';

registerRootComponent(createApp(async () => (await import('./app/devRuntime')).createDevRuntime()));
