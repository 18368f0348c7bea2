import { PasskeysScreen } from './PasskeysScreen';

export const passkeysArea = {
  screens: { Passkeys: PasskeysScreen },
};
