import AsyncStorage from '@react-native-async-storage/async-storage';
import { StatusBar } from 'react-native';
import LinearGradient from 'react-native-linear-gradient';
import { SafeAreaProvider } from 'react-native-safe-area-context';

/** Builds the phone's adapters. */
export function createAdapters() {
  return {
    Gradient: LinearGradient,
    SafeAreaProvider,
    StatusBar,
    storage: AsyncStorage,
  };
}
