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

/** Whether Homework shows all of the children together. It is not stored, so the app always opens on one. */
export const useTogether = create<boolean>(() => false);
export const showTogether = (together: boolean): void => useTogether.setState(together, true);

export function selectChild(childId: string): void {
  useActiveChildStore.setState({ childId });
  showTogether(false);
}
