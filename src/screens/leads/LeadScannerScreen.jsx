import { useState } from 'react';

import { useBadgeCapture } from '../../hooks/useBadgeCapture';
import { useCameraPermission } from '../../hooks/useCameraPermission';
import { CameraView } from './components/CameraView';
import { LeadSheet } from './components/LeadSheet';
import { ManualEntryView } from './components/ManualEntryView';

export function LeadScannerScreen({ navigation }) {
  const permission = useCameraPermission();
  const { target, captureBadge, handleScan, finishCapture } = useBadgeCapture();
  // Why the user is typing codes: "denied", "failed" or "chosen". Null while the camera shows.
  const [entryReason, setEntryReason] = useState(null);
  const reason = permission === 'denied' ? 'denied' : entryReason;

  function openLeads() {
    finishCapture();
    navigation.popTo('Leads');
  }

  return (
    <>
      {reason ? (
        <ManualEntryView
          reason={reason}
          onSubmit={captureBadge}
          onOpenCamera={() => setEntryReason(null)}
        />
      ) : (
        <CameraView
          hasPermission={permission === 'granted'}
          isPaused={target !== null}
          onScan={handleScan}
          onError={() => setEntryReason('failed')}
          onTypeCode={() => setEntryReason('chosen')}
        />
      )}
      {target && (
        <LeadSheet
          isLiveScan
          initialTarget={target}
          onSaved={openLeads}
          onClose={finishCapture}
        />
      )}
    </>
  );
}
