// The entry point.
import { registerRootComponent } from 'expo';

import { LotteryApp } from './App';

registerRootComponent(LotteryApp);
