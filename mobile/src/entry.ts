import './services/notices/backgroundTask';

import 'expo-router/entry';
