"""Lead capture: badge scans, notes, and the consent of the captured person."""
