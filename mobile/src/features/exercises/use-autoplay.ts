import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Whether a loop plays. It starts by itself, unless Reduce Motion is on. */
export function useAutoplay(): [isPlaying: boolean, setIsPlaying: (isPlaying: boolean) => void] {
  const [isPlaying, setIsPlaying] = useState(false);
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then((isReduced) => setIsPlaying(!isReduced));
  }, []);
  return [isPlaying, setIsPlaying];
}
