import type { ReactElement } from 'react';
import { GatewayFaultSection } from './GatewayFaultSection';
import { LocationSection } from './LocationSection';
import { MailSection } from './MailSection';
import { PermissionSection } from './PermissionSection';
import { PhoneSection } from './PhoneSection';
import { PushSection } from './PushSection';
import { SampleLoginSection } from './SampleLoginSection';
import { SecuritySection } from './SecuritySection';

export function DevMenu(): ReactElement {
  return (
    <aside className="dev-menu">
      <h1>Dev menu</h1>
      <p>Controls for the simulated phone and the stand-in agency. None of this ships.</p>
      <div className="sections">
        <SampleLoginSection />
        <PhoneSection />
        <SecuritySection />
        <PermissionSection />
        <GatewayFaultSection />
        <PushSection />
        <LocationSection />
        <MailSection />
      </div>
    </aside>
  );
}
