import { registerRootComponent } from 'expo';
import { App } from '@/app/App';
import { startCrashReports } from '@/lib/crash';

startCrashReports();
registerRootComponent(App);
