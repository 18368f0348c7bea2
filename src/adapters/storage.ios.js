import AsyncStorage from '@react-native-async-storage/async-storage';

// On iOS, AsyncStorage writes a value of any size atomically and excludes it from backups.
export const storage = AsyncStorage;
