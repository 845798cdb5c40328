import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

interface ActiveChildState {
  childId: string | null;
}

export const useActiveChildStore = create<ActiveChildState>()(
  persist((): ActiveChildState => ({ childId: null }), {
    name: 'tracker.activeChild',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

export function selectChild(childId: string): void {
  useActiveChildStore.setState({ childId });
}
