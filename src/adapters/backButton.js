import { BackHandler } from 'react-native';

export const backButton = {
  /** Calls `listener` instead of Android's default back action. Returns the unsubscribe function. */
  subscribe(listener) {
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        listener();
        return true;
      },
    );
    return () => subscription.remove();
  },
};
