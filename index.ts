import 'expo-router/entry';

import { startWidgets } from '@/widgets/start';

startWidgets();
