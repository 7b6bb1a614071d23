export const DISCLAIMER =
  'Baseline gives wellness estimates only. It is not a medical device, and it does not diagnose, treat or prevent any condition. If you are worried about your health, see a doctor.';
