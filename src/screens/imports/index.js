import { ImportScreen } from './ImportScreen';

export const importsArea = { organizerScreens: { Import: ImportScreen } };
