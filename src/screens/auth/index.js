import { EditProfileScreen } from './EditProfileScreen';

export const authArea = {
  screens: { EditProfile: EditProfileScreen },
};
