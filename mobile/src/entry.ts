import './firstScreen';
import './services/notices/backgroundTask';

import 'expo-router/entry';
