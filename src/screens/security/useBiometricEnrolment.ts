import { useEffect, useState } from 'react';
import { useDevice } from '../../hooks/useServices';

/** Whether the phone has a fingerprint or face, checked again on each return from its settings. */
export function useBiometricEnrolment(): boolean | undefined {
  const { biometrics, lifecycle } = useDevice();
  const [isEnrolled, setIsEnrolled] = useState<boolean>();
  useEffect(() => {
    const checkEnrolment = (): Promise<void> =>
      biometrics.isEnrolled().then(setIsEnrolled, () => setIsEnrolled(false));
    void checkEnrolment();
    return lifecycle.subscribe(checkEnrolment);
  }, [biometrics, lifecycle]);
  return isEnrolled;
}
