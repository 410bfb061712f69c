import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import logo from '../../assets/images/logo.svg';

interface LogoProps {
  size: number;
}

export function Logo({ size }: LogoProps): ReactNode {
  return <Image source={logo} aria-hidden style={{ width: size, height: size }} />;
}
