import { useId, type ReactNode } from 'react';
import { Defs, LinearGradient, Path, Stop } from 'react-native-svg';

/** Fills the path with a colour that fades towards the date axis. */
export function ChartShade({ path, color }: { path: string; color: string }): ReactNode {
  const fadeId = useId();
  return (
    <>
      <Defs>
        <LinearGradient id={fadeId} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={color} stopOpacity={0.22} />
          <Stop offset={1} stopColor={color} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Path d={path} fill={`url(#${fadeId})`} />
    </>
  );
}
