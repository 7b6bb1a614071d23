import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

interface HeaderProps {
  title: string;
  right?: ReactNode;
}

/** Fills in the navigator's own header. It draws nothing where it stands. */
export function Header({ title, right }: HeaderProps): ReactNode {
  return <Stack.Screen options={{ title, headerRight: right ? () => right : undefined }} />;
}
