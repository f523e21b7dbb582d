import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { AppRoot } from '@/composition/AppRoot';
import { createIosServices } from '@/services/ios';

void preventAutoHideAsync();

const services = createIosServices();

registerRootComponent(() => <AppRoot services={services} />);
