import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

type Autoplay = [isPlaying: boolean | null, setIsPlaying: (isPlaying: boolean) => void];

/** A loop starts by itself, unless Reduce Motion is on. Null until the phone has said which. */
export function useAutoplay(): Autoplay {
  const [isPlaying, setIsPlaying] = useState<boolean | null>(null);
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then((isReduced) => setIsPlaying(!isReduced));
  }, []);
  return [isPlaying, setIsPlaying];
}
