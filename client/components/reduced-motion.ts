import { AccessibilityInfo } from 'react-native';

let isMotionReduced = false;

function setMotionReduced(isReduced: boolean): void {
  isMotionReduced = isReduced;
}

void AccessibilityInfo.isReduceMotionEnabled().then(setMotionReduced);
AccessibilityInfo.addEventListener('reduceMotionChanged', setMotionReduced);

/** Returns `durationMs`, or 0 while the system's "reduce motion" setting is on. */
export function getAnimationDuration(durationMs: number): number {
  return isMotionReduced ? 0 : durationMs;
}
