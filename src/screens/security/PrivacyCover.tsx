import { useEffect, useState, type ReactElement } from 'react';
import { useDevice } from '../../hooks/useServices';
import { BrandCover } from './BrandCover';

/**
 * Covers the app while it is not active, which is when iOS takes its app switcher snapshot.
 * Android takes the snapshot before JavaScript can draw, so `MainActivity` suppresses it there.
 */
export function PrivacyCover(): ReactElement | null {
  const { lifecycle } = useDevice();
  const [isActive, setIsActive] = useState(true);
  useEffect(() => lifecycle.subscribe((state) => setIsActive(state === 'active')), [lifecycle]);
  return isActive ? null : <BrandCover />;
}
