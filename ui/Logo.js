import { Image } from 'react-native';

import logoImage from '../assets/logo.png';

export function Logo({ size }) {
  return <Image aria-hidden source={logoImage} style={{ width: size, height: size }} />;
}
