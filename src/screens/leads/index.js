import { LeadSync } from './components/LeadSync';
import { LeadDetailScreen } from './LeadDetailScreen';
import { LeadScannerScreen } from './LeadScannerScreen';
import { LeadsScreen } from './LeadsScreen';
import { MyQrCardScreen } from './MyQrCardScreen';
import { ReportsScreen } from './ReportsScreen';

export const leadsArea = {
  screens: { MyQrCard: MyQrCardScreen },
  exhibitorScreens: {
    LeadScanner: LeadScannerScreen,
    Leads: LeadsScreen,
    LeadDetail: LeadDetailScreen,
    Reports: ReportsScreen,
  },
  BackgroundSync: LeadSync,
};
