import { createRoot } from 'react-dom/client';
import { DevMenu } from './DevMenu';
import './shell.css';

/** Renders the phone frame beside the dev menu. The narrow iframe loads the app alone. */
export function renderShell(rootElement: HTMLElement): void {
  createRoot(rootElement).render(
    <div className="shell">
      <main className="phone">
        <iframe title="Bluewren" src={location.href} allow="clipboard-write" />
      </main>
      <DevMenu />
    </div>,
  );
}
